import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAirspaceStore } from '../../store/airspaceStore';
import type { Operator } from '../../types/api';
import { ContactCard } from '../contact/ContactCard';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { NoticeCard } from './NoticeCard';

const NOTICE_STYLES = {
  draft: { icon: 'create', tone: 'textSecondary' },
  returned: { icon: 'arrow-undo', tone: 'approvalRequired' },
  submitted: { icon: 'hourglass', tone: 'approvalRequired' },
  inactiveOrganization: { icon: 'hourglass', tone: 'approvalRequired' },
  suspended: { icon: 'ban', tone: 'prohibited' },
} as const;

interface OperatorStatusNoticeProps {
  operator: Operator;
  isOwner: boolean;
}

function getNoticeKey(
  { status, statusReason }: Operator,
  isOwner: boolean,
): keyof typeof NOTICE_STYLES | null {
  if (status === 'active') return null;
  if (status !== 'suspended' && !isOwner) return 'inactiveOrganization';
  return status === 'draft' && statusReason ? 'returned' : status;
}

/** Explains every status other than active. */
export function OperatorStatusNotice({
  operator,
  isOwner,
}: OperatorStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const authority = useAirspaceStore((state) => state.data?.country.authority);
  const { status, statusReason } = operator;
  const noticeKey = getNoticeKey(operator, isOwner);

  if (noticeKey === null) return null;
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
        {status === 'draft' && isOwner && (
          <Button
            variant="secondary"
            icon="cloud-upload-outline"
            label={t('profile.notices.upload')}
            onPress={() => navigation.navigate('DocumentForm', {})}
          />
        )}
      </NoticeCard>
      {status === 'suspended' && authority && <ContactCard contact={authority} />}
    </>
  );
}
