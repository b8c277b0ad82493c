import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';
import { FILL_CLASSES, type Tone } from './tones';

const CELLS_PER_LABEL = 6;

export interface HourCellsProps {
  /** A cell without a tone is unlit. */
  cells: { startMs: number; tone: Tone | null }[];
  startsNow: boolean;
  highlightedIndex?: number;
  /** Drawn between the cells and the axis. */
  underline?: ReactNode;
}

/** One cell an hour. Each axis label stands under the left edge of its cell. */
export function HourCells({
  cells,
  startsNow,
  highlightedIndex,
  underline,
}: HourCellsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const labelledCells = cells.filter((_, index) => index % CELLS_PER_LABEL === 0);

  return (
    <View aria-hidden className="gap-1.5">
      <View className="flex-row gap-0.5">
        {cells.map(({ startMs, tone }, index) => (
          <View
            key={startMs}
            className={clsx(
              'flex-1 rounded-[3px]',
              index === highlightedIndex ? '-my-1 h-6 border-2 border-text' : 'h-4',
              tone ? FILL_CLASSES[tone] : 'bg-surfaceRaised',
            )}
          />
        ))}
      </View>
      {underline}
      <View className="flex-row gap-0.5">
        {labelledCells.map(({ startMs }, index) => (
          <Text
            key={startMs}
            variant="axis"
            color="textTertiary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="flex-1 uppercase"
          >
            {index === 0 && startsNow ? t('common.nowShort') : formatTime(startMs)}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface HourStripProps extends Omit<HourCellsProps, 'highlightedIndex'> {
  accessibilityLabel: string;
}

export function HourStrip({ accessibilityLabel, ...cellsProps }: HourStripProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel}>
      <HourCells {...cellsProps} />
    </View>
  );
}
