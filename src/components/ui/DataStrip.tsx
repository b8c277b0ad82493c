import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

interface DataStripProps {
  cells: { label: string; value: string }[];
}

/** Two to four short values across a card. The minimum width aligns the columns of stacked cards. */
export function DataStrip({ cells }: DataStripProps): ReactElement {
  return (
    <View className="flex-row border-t border-border bg-background/60">
      {cells.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={clsx(
            'shrink grow items-center gap-0.5 px-1 py-2',
            index > 0 && 'border-l border-border',
          )}
        >
          <Text
            variant="label"
            color="textTertiary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="min-w-[62px] text-center narrow:min-w-0"
          >
            {label}
          </Text>
          <Text
            variant="dataValue"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="text-center"
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
