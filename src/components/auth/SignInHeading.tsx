import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

interface SignInHeadingProps extends PropsWithChildren {
  title: string;
  message: string;
}

export function SignInHeading({ title, message, children }: SignInHeadingProps): ReactElement {
  return (
    <View className="mb-2 narrow:mb-0">
      {/* A small phone needs this height to keep the field above the keyboard. */}
      <View className="mb-4 mt-1 narrow:hidden">
        <Logo sizePx={52} />
      </View>
      <Text role="heading" variant="screenTitle" className="mb-1.5">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
      {children}
    </View>
  );
}
