import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { truncateToMinute } from '../../domain/truncateTime';
import { useLandingOrder } from '../../hooks/landingOrderQueries';
import { useIsPlanOutdated } from '../../hooks/planQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerMinuteMs } from '../../hooks/useServerClock';
import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';
import { useOtherPilotName } from '../pilots/useOtherPilotName';
import { Badge } from '../ui/Badge';
import { DataStrip } from '../ui/DataStrip';
import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import { RequirementBadges } from '../zones/RequirementBadges';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { NextFlightAction } from './NextFlightAction';
import { PlanStatusBadge } from './PlanStatusBadge';
import { getPlanTitle } from './planTitle';
import { UnreadMessagesBadge } from './UnreadMessagesBadge';
import { useFlightCells } from './useFlightCells';

export function NextFlightCard({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const { formatDuration, formatWeekdayDate } = useFormatters();
  const navigation = useRootNavigation();
  const nowMs = useServerMinuteMs();
  const flightCells = useFlightCells(plan);
  const pilotName = useOtherPilotName(plan);
  const landingOrder = useLandingOrder(plan);
  const isTakeOffForbidden = useIsPlanOutdated(plan) || landingOrder !== null;
  const { atsCoordination, conditions, needsClearance, unreadMessageCount } = plan;
  const hasBadges =
    atsCoordination || needsClearance || conditions !== null || unreadMessageCount > 0;

  function getHeading(): string {
    if (isTakeOffForbidden) return t('plans.next.noTakeOff');
    const startMs = truncateToMinute(Date.parse(plan.start));
    const endMs = truncateToMinute(Date.parse(plan.end));
    if (startMs <= nowMs) return t('plans.next.now', { duration: formatDuration(endMs - nowMs) });
    return startMs - nowMs < millisecondsInDay
      ? t('plans.next.countdown', { duration: formatDuration(startMs - nowMs) })
      : t('plans.next.date', { date: formatWeekdayDate(startMs) });
  }

  return (
    <TintedCard tone={isTakeOffForbidden ? 'prohibited' : 'accent'}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Plan', { planId: plan.id })}
        className="active:opacity-70"
      >
        <View className="gap-1 px-4 py-3.5">
          <View className="mb-0.5 flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="label" color={isTakeOffForbidden ? 'prohibitedLight' : 'accent'}>
              {getHeading()}
            </Text>
            {landingOrder ? (
              <Badge
                tone="prohibited"
                icon="arrow-down"
                label={t('clearance.phases.landingOrdered.title')}
              />
            ) : (
              <PlanStatusBadge plan={plan} />
            )}
          </View>
          <Text variant="cardTitle" numberOfLines={3}>
            {getPlanTitle(plan, t)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {[plan.zones[0] && formatZoneName(plan.zones[0]), plan.drone?.name, pilotName]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {hasBadges && (
            <View className="mt-1.5 flex-row flex-wrap gap-1.5">
              {conditions !== null && (
                <Badge tone="approvalRequired" label={t('plans.next.conditions')} />
              )}
              <RequirementBadges
                isCompact
                atsCoordination={atsCoordination}
                needsClearance={needsClearance}
              />
              <UnreadMessagesBadge count={unreadMessageCount} />
            </View>
          )}
        </View>
        <DataStrip
          cells={[
            ...flightCells,
            { label: t('plans.fields.category'), value: t(`plans.categories.${plan.category}`) },
          ]}
        />
      </Pressable>
      <NextFlightAction plan={plan} nowMs={nowMs} isTakeOffForbidden={isTakeOffForbidden} />
    </TintedCard>
  );
}
