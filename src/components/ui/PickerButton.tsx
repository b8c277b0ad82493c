import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { useCardClasses } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker for its value. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactElement {
  const cardClasses = useCardClasses({ isInvalid });

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText ?? placeholder}`}
      onPress={openPicker}
      className={clsx(
        'min-h-12 shrink grow flex-row items-center gap-2 rounded-input px-3.5 py-2 active:opacity-70',
        cardClasses,
      )}
    >
      <Text
        variant="input"
        color={valueText ? 'text' : 'textTertiary'}
        numberOfLines={2}
        className="flex-1"
      >
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} color="accent" sizePx={18} />
    </Pressable>
  );
}
