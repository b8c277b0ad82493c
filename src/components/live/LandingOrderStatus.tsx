import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { LandingOrder } from '../../types/api';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';

export function LandingOrderStatus({ order }: { order: LandingOrder }): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const { formatTime } = useFormatters();
  const { acknowledgedAt, issuedAt, reason, zones } = order;
  const color = acknowledgedAt ? 'allowed' : 'background';
  const details = [
    t('live.ordered', { time: formatTime(Date.parse(issuedAt)) }),
    ...zones.map(formatZoneName),
    reason,
  ];

  return (
    <View
      accessible
      role={acknowledgedAt ? 'status' : 'alert'}
      className={clsx(
        'flex-row items-center gap-2.5 px-3.5 py-2.5',
        acknowledgedAt ? 'bg-allowed/tint' : 'bg-prohibited',
      )}
    >
      <Icon name={acknowledgedAt ? 'checkmark-circle' : 'warning'} color={color} sizePx={22} />
      <View className="flex-1">
        <Text variant="button" color={color}>
          {acknowledgedAt
            ? t('live.acknowledged', { time: formatTime(Date.parse(acknowledgedAt)) })
            : t('live.unacknowledged')}
        </Text>
        <Text variant="caption" color={acknowledgedAt ? 'textSecondary' : 'background'}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
