import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value: string;
}

export function LabelledValue({ label, value }: LabelledValueProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="label" color="textTertiary">
        {label}
      </Text>
      <Text variant="dataValue">{value}</Text>
    </View>
  );
}
