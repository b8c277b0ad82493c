import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';
import { FILL_CLASSES, type Tone } from './tones';

const CELLS_PER_LABEL = 6;

interface HourCell {
  startMs: number;
  /** Null draws an unlit cell. */
  tone: Tone | null;
}

interface HourStripProps {
  accessibilityLabel: string;
  cells: HourCell[];
  startsNow: boolean;
}

interface SelectableHourStripProps extends HourStripProps {
  cells: (HourCell & { accessibilityLabel: string })[];
  selectedIndex: number;
  onSelect: (startMs: number) => void;
}

function getCellClasses({ tone }: HourCell): string {
  return clsx('rounded-[3px]', tone ? FILL_CLASSES[tone] : 'bg-surfaceRaised');
}

/** Each label stands under the left edge of its cell. */
function HourAxis({ cells, startsNow }: Omit<HourStripProps, 'accessibilityLabel'>): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const labelledCells = cells.filter((_, index) => index % CELLS_PER_LABEL === 0);

  return (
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
  );
}

/** One cell an hour. */
export function HourStrip({ accessibilityLabel, cells, startsNow }: HourStripProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="gap-1.5">
      <View className="flex-row gap-0.5">
        {cells.map((cell) => (
          <View key={cell.startMs} className={clsx('h-4 flex-1', getCellClasses(cell))} />
        ))}
      </View>
      <HourAxis cells={cells} startsNow={startsNow} />
    </View>
  );
}

/** The 44-high touch targets cover the axis and leave no gap between them. */
export function SelectableHourStrip({
  accessibilityLabel,
  cells,
  startsNow,
  selectedIndex,
  onSelect,
}: SelectableHourStripProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="absolute inset-x-0 bottom-0.5">
        <HourAxis cells={cells} startsNow={startsNow} />
      </View>
      <View role="radiogroup" aria-label={accessibilityLabel} className="-mx-px flex-row">
        {cells.map((cell, index) => (
          <Pressable
            key={cell.startMs}
            role="radio"
            aria-label={cell.accessibilityLabel}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(cell.startMs)}
            className="h-11 flex-1 px-px active:opacity-70"
          >
            <View
              className={clsx(
                index === selectedIndex ? 'h-6 border-2 border-text' : 'mt-1 h-4',
                getCellClasses(cell),
              )}
            />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
