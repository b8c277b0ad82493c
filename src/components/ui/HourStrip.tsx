import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';
import { FILL_CLASSES, type Tone } from './tones';

const CELLS_PER_LABEL = 6;

interface HourStripProps {
  accessibilityLabel: string;
  /** A null tone draws an unlit cell. */
  cells: { startMs: number; tone: Tone | null }[];
  startsNow: boolean;
}

/** One cell an hour. Each label stands under the left edge of its cell. */
export function HourStrip({ accessibilityLabel, cells, startsNow }: HourStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const labelledCells = cells.filter((_, index) => index % CELLS_PER_LABEL === 0);

  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="gap-1.5">
      <View className="flex-row gap-0.5">
        {cells.map(({ startMs, tone }) => (
          <View
            key={startMs}
            className={clsx(
              'h-4 flex-1 rounded-[3px]',
              tone ? FILL_CLASSES[tone] : 'bg-surfaceRaised',
            )}
          />
        ))}
      </View>
      <View className="flex-row gap-0.5">
        {labelledCells.map(({ startMs }, index) => (
          <Text
            key={startMs}
            variant="axis"
            color="textTertiary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="flex-1 uppercase"
          >
            {index === 0 && startsNow ? t('common.now') : formatTime(startMs)}
          </Text>
        ))}
      </View>
    </View>
  );
}
