import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export interface OptionRowProps {
  role?: keyof typeof ICONS;
  label: string;
  /** For a disabled option, the reason. */
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role = 'radio',
  label,
  description,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionRowProps): ReactElement {
  const icon = ICONS[role][isSelected ? 'selected' : 'unselected'];

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surfaceRaised"
    >
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDisabled ? 'textTertiary' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isDisabled ? 'lock-closed-outline' : icon}
        color={isSelected ? 'accent' : 'textTertiary'}
        sizePx={22}
      />
    </Pressable>
  );
}
