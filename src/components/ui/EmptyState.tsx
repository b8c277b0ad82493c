import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES } from './tones';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 py-6">
      <View
        className={clsx(
          'mb-2 h-[72px] w-[72px] items-center justify-center rounded-full border',
          TINT_CLASSES.accent,
        )}
      >
        <Icon name={icon} color="accent" sizePx={32} />
      </View>
      <Text role="heading" variant="cardTitle" className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="max-w-[310px] text-center">
        {message}
      </Text>
      {children ? <View className="mt-4 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
