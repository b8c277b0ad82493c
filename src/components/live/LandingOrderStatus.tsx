import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { LandingOrder } from '../../types/api';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { LandingOrderAge } from './LandingOrderAge';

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
      className={clsx('gap-1 px-3.5 py-2.5', acknowledgedAt ? 'bg-allowed/tint' : 'bg-prohibited')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2.5">
        {/* The timer is outside the alert, which a screen reader would repeat every second. */}
        <View
          accessible
          role={acknowledgedAt ? 'status' : 'alert'}
          className="max-w-full flex-row items-center gap-2"
        >
          <Icon name={acknowledgedAt ? 'checkmark-circle' : 'warning'} color={color} />
          <Text variant="button" color={color} className="shrink">
            {acknowledgedAt
              ? t('live.acknowledged', { time: formatTime(Date.parse(acknowledgedAt)) })
              : t('live.unacknowledged')}
          </Text>
        </View>
        {!acknowledgedAt && <LandingOrderAge issuedAt={issuedAt} />}
      </View>
      <Text variant="caption" color={acknowledgedAt ? 'textSecondary' : 'background'}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
