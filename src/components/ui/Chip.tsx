import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';
import { FLOATING_CLASSES, TINT_CLASSES, type Tone } from './tones';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  /** Tints a chip that is not highlighted. */
  tone?: Tone;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A 32-high pill inside a 44-high touch target. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  tone,
  isHighlighted = false,
  onPress,
}: ChipProps): ReactElement {
  const surfaceClasses = tone ? clsx('border', TINT_CLASSES[tone]) : FLOATING_CLASSES;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isHighlighted}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-8 flex-row items-center justify-center gap-1.5 rounded-full px-3 narrow:px-2',
          isHighlighted ? 'border border-accent bg-accent' : surfaceClasses,
        )}
      >
        {icon && (
          <Icon name={icon} color={isHighlighted ? 'background' : (tone ?? 'accent')} sizePx={14} />
        )}
        <Text
          variant="dataStrong"
          color={isHighlighted ? 'background' : (tone ?? 'text')}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
