import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';

import type { PushNotification } from '../../platform/push';
import { Icon } from '../ui/Icon';
import { TOAST_SHADOW } from '../ui/ToastHost';
import { NotificationSummary } from './NotificationSummary';

export function NotificationToast({
  props: notification,
  isVisible,
  hide,
  onPress,
}: ToastConfigParams<PushNotification>): ReactElement {
  const { t } = useTranslation();

  return (
    // A dismissed toast slides across the header, and stays mounted outside the screen.
    <View
      role="alert"
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      className="w-full px-3"
    >
      <Pressable
        role="button"
        onPress={onPress}
        className="rounded-card border border-text/15 bg-surfaceRaised active:bg-surface"
        style={TOAST_SHADOW}
      >
        <NotificationSummary
          notification={notification}
          maxBodyLineCount={2}
          titleAccessory={<View className="w-5" />}
        />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('notifications.dismiss')}
        onPress={() => hide()}
        className="absolute right-3 top-0 h-11 w-11 items-center justify-center active:opacity-70"
      >
        <Icon name="close" color="textSecondary" sizePx={18} />
      </Pressable>
    </View>
  );
}
