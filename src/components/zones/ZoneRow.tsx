import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ZoneMatch } from '../../domain/airspace/check';
import { getZoneLayer } from '../../domain/map/zoneLayer';
import { getEnclosingBand } from '../../domain/zones/heightBand';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { FILL_CLASSES } from '../ui/tones';
import { ApproximateOutlineBadge } from './ApproximateOutlineBadge';
import { useZoneNameFormatter } from './useZoneNameFormatter';
import { useZoneTexts } from './useZoneTexts';

interface ZoneRowProps {
  match: ZoneMatch;
  /** The time for which the row states the zone's activity. */
  atMs: number;
  nowMs: number;
  onPress?: (match: ZoneMatch) => void;
}

export function ZoneRow({ match, atMs, nowMs, onPress }: ZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const { formatActivity, formatLimit, formatSpokenBand } = useZoneTexts();
  const { zone, volumes } = match;
  const band = getEnclosingBand(volumes);

  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 narrow:gap-2 narrow:px-2.5">
      <View className={clsx('w-1 self-stretch rounded-full', FILL_CLASSES[getZoneLayer(zone)])} />
      <View className="flex-1">
        <Text variant="bodyStrong">{formatZoneName(zone)}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t(`zone.restrictionsShort.${zone.restriction}`)} · ${formatActivity(zone, atMs, nowMs)}`}
        </Text>
        {zone.notam?.isApproximate && (
          <View className="mt-1.5 flex-row">
            <ApproximateOutlineBadge />
          </View>
        )}
      </View>
      <View aria-label={formatSpokenBand(band)} className="min-w-[50px] items-center">
        <Text variant="dataStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatLimit(band.upperM)}
        </Text>
        <View className="my-px h-px self-stretch bg-textTertiary" />
        <Text variant="dataStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatLimit(band.lowerM)}
        </Text>
      </View>
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress(match)} className="active:bg-surfaceRaised">
      {content}
    </Pressable>
  );
}
