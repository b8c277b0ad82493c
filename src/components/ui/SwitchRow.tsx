import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  leading?: ReactNode;
  isOn: boolean;
  onToggle: () => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, leading, isOn, onToggle }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onToggle}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-70"
    >
      {leading}
      <Text variant="control" className="flex-1">
        {label}
      </Text>
      <View
        className={clsx(
          'h-6 w-10 rounded-full p-0.5',
          isOn ? 'items-end bg-accent' : 'items-start bg-border',
        )}
      >
        <View className="h-5 w-5 rounded-full bg-text" />
      </View>
    </Pressable>
  );
}
