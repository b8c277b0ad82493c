import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAirspaceStore } from '../../store/airspaceStore';
import type { Operator } from '../../types/api';
import { Text } from '../ui/Text';
import { ZoneContactCard } from '../zones/ZoneContactCard';
import { NoticeCard } from './NoticeCard';

const NOTICE_STYLES = {
  draft: { icon: 'create', tone: 'textSecondary' },
  returned: { icon: 'arrow-undo', tone: 'approvalRequired' },
  submitted: { icon: 'hourglass', tone: 'approvalRequired' },
  suspended: { icon: 'ban', tone: 'prohibited' },
} as const;

/** Explains every status other than active. */
export function OperatorStatusNotice({ operator }: { operator: Operator }): ReactElement | null {
  const { t } = useTranslation();
  const authority = useAirspaceStore((state) => state.data?.country.authority);
  const { status, statusReason } = operator;

  if (status === 'active') return null;
  const noticeKey = status === 'draft' && statusReason ? 'returned' : status;
  return (
    <>
      <NoticeCard
        {...NOTICE_STYLES[noticeKey]}
        {...t(`profile.notices.${noticeKey}`, { returnObjects: true })}
      >
        {statusReason ? (
          <View className="gap-1 rounded-input bg-background/60 p-3">
            <Text variant="label" color="textTertiary">
              {t('profile.notices.reason')}
            </Text>
            <Text selectable>{statusReason}</Text>
          </View>
        ) : null}
      </NoticeCard>
      {status === 'suspended' && authority && (
        <ZoneContactCard
          contact={{ ...authority, service: null, purpose: null, url: null, leadTimeMinutes: null }}
        />
      )}
    </>
  );
}
