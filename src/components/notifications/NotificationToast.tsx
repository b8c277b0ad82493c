import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';

import type { PushNotification } from '../../platform/push';
import { Icon } from '../ui/Icon';
import { NotificationSummary } from './NotificationSummary';

export function NotificationToast({
  props: notification,
  isVisible,
  onPress,
}: ToastConfigParams<PushNotification>): ReactElement {
  return (
    // A dismissed toast stays mounted outside the screen.
    <View role="alert" aria-hidden={!isVisible} className="w-full px-4">
      <Pressable
        role="button"
        onPress={onPress}
        className="rounded-card border border-accent/tintBorder bg-surfaceRaised active:bg-surface"
      >
        <NotificationSummary
          notification={notification}
          maxBodyLineCount={3}
          titleAccessory={<Icon name="chevron-forward" color="textTertiary" sizePx={18} />}
        />
      </Pressable>
    </View>
  );
}
