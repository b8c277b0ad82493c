import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueuePlan } from '../../types/api';
import { UnreadMessagesBadge } from '../plans/UnreadMessagesBadge';
import { Badge } from '../ui/Badge';
import { ReviewPlanRow } from './ReviewPlanRow';
import { WaitingTime } from './WaitingTime';

export function QueuePlanRow({ plan }: { plan: QueuePlan }): ReactElement {
  const { t } = useTranslation();
  const {
    atsCoordination,
    category,
    isAwaitingReply,
    needsClearance,
    overlapCount,
    submittedAt,
    unreadMessageCount,
  } = plan;
  const hasZoneChange = plan.statusReason === 'zonesChanged';
  const hasBadges =
    isAwaitingReply ||
    atsCoordination ||
    needsClearance ||
    hasZoneChange ||
    overlapCount > 0 ||
    unreadMessageCount > 0;

  return (
    <ReviewPlanRow plan={plan} trailing={submittedAt && <WaitingTime submittedAt={submittedAt} />}>
      {hasBadges && (
        <View className="mb-0.5 mt-2 flex-row flex-wrap gap-1.5">
          {atsCoordination && (
            <Badge tone="approvalRequired" icon="radio-outline" label={t('plans.ats')} />
          )}
          {/* In the open category, only a heliport makes a clearance necessary. */}
          {needsClearance && category === 'open' && (
            <Badge tone="approvalRequired" label={t('approver.queue.badges.heliport')} />
          )}
          {category !== 'open' && <Badge label={t(`plans.categories.${category}`)} />}
          {hasZoneChange && <Badge tone="notice" label={t('approver.queue.badges.zonesChanged')} />}
          {overlapCount > 0 && (
            <Badge
              tone="plan"
              label={t('approver.queue.badges.overlaps', { count: overlapCount })}
            />
          )}
          {isAwaitingReply && (
            <Badge icon="chatbubble-outline" label={t('approver.queue.badges.awaitingReply')} />
          )}
          <UnreadMessagesBadge count={unreadMessageCount} />
        </View>
      )}
    </ReviewPlanRow>
  );
}
