import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" color="textTertiary">
        {title}
      </Text>
      {children}
    </View>
  );
}
