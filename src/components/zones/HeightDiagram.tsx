import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { applyOpacity, COLORS } from '../../constants/theme';
import type { HeightBand } from '../../domain/zones/heightBand';
import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { useZoneTexts } from './useZoneTexts';

/** Stands to the left of its parent, centred on the parent's top or bottom edge. */
function AxisLabel({
  edge,
  children,
}: PropsWithChildren<{ edge: 'top' | 'bottom' }>): ReactElement {
  return (
    <Text
      variant="axis"
      color="textTertiary"
      maxFontSizeMultiplier={1}
      className={clsx(
        'absolute -left-[72px] w-16 text-right',
        edge === 'top' ? '-top-1.5' : '-bottom-1.5',
      )}
    >
      {children}
    </Text>
  );
}

function FlightHeightLine({ heightM }: { heightM: number }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();

  return (
    <View className="flex-row items-center gap-2 pr-3">
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line x1={0} y1={1} x2="100%" y2={1} stroke={COLORS.text} strokeDasharray="3 3" />
        </Svg>
      </View>
      <Text variant="dataStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t('zone.height.yours', { height: formatHeight(heightM) })}
      </Text>
    </View>
  );
}

interface HeightDiagramProps {
  band: HeightBand;
  flightHeightM: number;
  tone: Tone;
}

/** A cross-section that is not to scale: limits of 5 m and of 30 km must both stay readable. */
export function HeightDiagram({ band, flightHeightM, tone }: HeightDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { formatLimit } = useZoneTexts();
  const isFlightBelow = flightHeightM <= band.lowerM;
  const isFlightAbove = band.upperM !== null && flightHeightM > band.upperM;
  const flightLine = <FlightHeightLine heightM={flightHeightM} />;

  return (
    <View className="mb-1.5 ml-[60px] mt-1">
      {isFlightAbove && <View className="h-7 justify-center">{flightLine}</View>}
      <View
        className="h-11 justify-center rounded border"
        style={{ backgroundColor: applyOpacity(tone, 0.2), borderColor: COLORS[tone] }}
      >
        <AxisLabel edge="top">{formatLimit(band.upperM)}</AxisLabel>
        {!isFlightAbove && !isFlightBelow && flightLine}
        <AxisLabel edge="bottom">{formatLimit(band.lowerM)}</AxisLabel>
      </View>
      {band.lowerM > 0 && (
        <View className="mt-0.5 justify-center rounded-t border-b border-textTertiary bg-allowed/tint py-1.5">
          {isFlightBelow && flightLine}
          <Text
            variant="data"
            color="allowed"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="pr-3 text-right"
          >
            {t('zone.height.below')}
          </Text>
          <AxisLabel edge="bottom">{formatLimit(0)}</AxisLabel>
        </View>
      )}
    </View>
  );
}
