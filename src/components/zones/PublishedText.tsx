import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

export function PublishedText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label" color="textTertiary">
        {label}
      </Text>
      <Text selectable variant="data">
        {text}
      </Text>
    </View>
  );
}
