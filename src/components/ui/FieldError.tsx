import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" color="prohibitedLight" sizePx={17} />
      <Text variant="caption" color="prohibitedLight" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
