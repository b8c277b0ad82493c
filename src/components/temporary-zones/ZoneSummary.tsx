import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { TemporaryZone, TemporaryZoneRequest } from '../../types/api';
import { Text } from '../ui/Text';
import { FILL_CLASSES } from '../ui/tones';
import { useZoneTexts } from '../zones/useZoneTexts';
import { getRestrictionTone } from './restrictionTone';
import { getZoneCenter } from './zoneArea';

export function ZoneSummary({
  zone,
}: {
  zone: TemporaryZone | TemporaryZoneRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatPosition } = useFormatters();
  const { formatBand } = useZoneTexts();
  const nowMs = useCurrentMinuteMs();
  const { area, name, restriction, start, end } = zone;

  return (
    <View className="shrink grow flex-row gap-3">
      <View className={clsx('w-1 rounded-full', FILL_CLASSES[getRestrictionTone(restriction)])} />
      <View className="flex-1">
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t(`zone.restrictions.${restriction}`)} · ${formatBand(zone)}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatPosition(getZoneCenter(area))}
        </Text>
        <Text variant="data" color="textTertiary" className="mt-0.5">
          {[start, end].map((time) => formatInstant(Date.parse(time), nowMs)).join(' – ')}
        </Text>
      </View>
    </View>
  );
}
