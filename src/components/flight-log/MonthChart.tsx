import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { COLORS } from '../../constants/theme';
import type { ChartMonth } from '../../domain/flight-log/months';
import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';

const HEIGHT_PX = 80;
const MIN_BAR_HEIGHT_PX = 3;
/** The share of a month's column that its bar fills. */
const BAR_WIDTH_RATIO = 0.76;

export function MonthChart({ months }: { months: ChartMonth[] }): ReactElement {
  const { formatDuration, formatMonth } = useFormatters();
  const maxDurationS = Math.max(1, ...months.map(({ durationS }) => durationS));
  const columnPercent = 100 / months.length;
  const description = months
    .map(
      ({ startMs, durationS }) =>
        `${formatMonth(startMs)}: ${formatDuration(durationS * millisecondsInSecond)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} className="gap-1.5">
      <Svg width="100%" height={HEIGHT_PX}>
        {months.map(({ startMs, durationS }, index) => {
          const heightPx =
            MIN_BAR_HEIGHT_PX + ((HEIGHT_PX - MIN_BAR_HEIGHT_PX) * durationS) / maxDurationS;
          return (
            <Rect
              key={startMs}
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
              y={HEIGHT_PX - heightPx}
              width={`${BAR_WIDTH_RATIO * columnPercent}%`}
              height={heightPx}
              rx={Math.min(4, heightPx / 2)}
              fill={durationS > 0 ? COLORS.accent : COLORS.textTertiary}
              fillOpacity={index === months.length - 1 ? 1 : 0.42}
            />
          );
        })}
      </Svg>
      <View className="flex-row">
        {months.map(({ startMs }) => (
          <Text
            key={startMs}
            variant="badge"
            color="textTertiary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatMonth(startMs).charAt(0)}
          </Text>
        ))}
      </View>
    </View>
  );
}
