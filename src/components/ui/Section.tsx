import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TextButtonProps;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    // The action's 44-high touch target replaces the space around the title.
    <View className={action ? '-mt-3.5' : 'gap-2'}>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="label" color="textTertiary" className="flex-1">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      <View className="gap-2">{children}</View>
    </View>
  );
}
