import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { FILL_CLASSES, type Tone } from '../ui/tones';

export interface TabBadgeProps {
  count: number;
  tone: Tone;
}

/** Overlaps the upper right corner of a tab's icon. Renders nothing when `count` is 0. */
export function TabBadge({ count, tone }: TabBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      className={clsx(
        'absolute left-1/2 top-0.5 ml-1 h-[18px] min-w-[18px] items-center justify-center rounded-full px-1',
        FILL_CLASSES[tone],
      )}
    >
      <Text variant="tabLabel" color="background" maxFontSizeMultiplier={1}>
        {count}
      </Text>
    </View>
  );
}
