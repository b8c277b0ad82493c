import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { setPositionCardHeight } from '../../store/cameraStore';
import { Icon, type IconName } from '../ui/Icon';
import { StatusIcon, type StatusIconProps } from '../ui/StatusIcon';
import { Text } from '../ui/Text';
import { FLOATING_CLASSES } from '../ui/tones';

interface PositionCardFrameProps extends StatusIconProps, PropsWithChildren {
  title: string;
  message: string;
  action?: { icon: IconName; onPress: () => void };
}

export function PositionCardFrame({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: PositionCardFrameProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-live="polite"
      disabled={!action}
      onPress={action?.onPress}
      onLayout={({ nativeEvent }) => setPositionCardHeight(nativeEvent.layout.height)}
      className={clsx(
        'min-h-[72px] flex-row items-center gap-3 rounded-card px-3.5 py-3 narrow:gap-2 narrow:px-2.5 active:bg-surfaceRaised',
        FLOATING_CLASSES,
      )}
    >
      <StatusIcon icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="navigationTitle">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {message}
        </Text>
        {children}
      </View>
      {action && <Icon name={action.icon} color="textTertiary" sizePx={18} />}
    </Pressable>
  );
}
