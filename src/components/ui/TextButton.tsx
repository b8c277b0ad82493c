import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from './Text';

export interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full items-center justify-center active:opacity-70"
    >
      <Text variant="control" color="accent" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
