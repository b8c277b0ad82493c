import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';
import { FLOATING_CLASSES } from './tones';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A 32-high pill inside a 44-high touch target. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isHighlighted = false,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isHighlighted}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-8 flex-row items-center gap-1.5 rounded-full px-3',
          isHighlighted ? 'border border-accent bg-accent' : FLOATING_CLASSES,
        )}
      >
        {icon && <Icon name={icon} color={isHighlighted ? 'background' : 'accent'} sizePx={14} />}
        <Text
          variant="dataStrong"
          color={isHighlighted ? 'background' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
