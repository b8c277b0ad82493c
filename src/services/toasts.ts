import Toast from 'react-native-toast-message';

import { i18n } from '../i18n';
import type { PushNotification } from '../platform/push';

const SUCCESS_VISIBILITY_MS = 2500;
const INCOMPLETE_LOAD_VISIBILITY_MS = 15_000;
export const NOTIFICATION_VISIBILITY_MS = 6000;

export function showErrorToast(title: string, message?: string): void {
  Toast.show({ type: 'error', text1: title, text2: message });
}

export function showStorageErrorToast(): void {
  showErrorToast(i18n.t('common.storageError.title'), i18n.t('common.storageError.message'));
}

/** `onHide` is not called if another toast replaces this one. */
export function showIncompleteLoadToast(onHide: () => void): void {
  Toast.show({
    type: 'error',
    text1: i18n.t('outbox.incompleteLoad.title'),
    text2: i18n.t('outbox.incompleteLoad.message'),
    visibilityTime: INCOMPLETE_LOAD_VISIBILITY_MS,
    onHide,
  });
}

export function showSuccessToast(title: string): void {
  Toast.show({
    type: 'success',
    position: 'bottom',
    text1: title,
    visibilityTime: SUCCESS_VISIBILITY_MS,
  });
}

export function showNotificationToast(notification: PushNotification, onPress: () => void): void {
  Toast.show({
    type: 'notification',
    props: notification,
    visibilityTime: NOTIFICATION_VISIBILITY_MS,
    onPress: () => {
      Toast.hide();
      onPress();
    },
  });
}
