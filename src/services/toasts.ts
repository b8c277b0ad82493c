import Toast from 'react-native-toast-message';

import { i18n } from '../i18n';
import type { PushNotification } from '../platform/push';
import { getVisibleToast, showToast } from '../platform/visibleToast';

const SUCCESS_VISIBILITY_MS = 2500;
const INCOMPLETE_LOAD_VISIBILITY_MS = 15_000;
export const NOTIFICATION_VISIBILITY_MS = 6000;

export function showErrorToast(title: string, message?: string): void {
  showToast({ type: 'error', text1: title, text2: message });
}

export function showStorageErrorToast(): void {
  showErrorToast(i18n.t('common.storageError.title'), i18n.t('common.storageError.message'));
}

/** `onHide` is not called if another toast replaces this one. */
export function showIncompleteLoadToast(onHide: () => void): void {
  showToast({
    type: 'error',
    text1: i18n.t('outbox.incompleteLoad.title'),
    text2: i18n.t('outbox.incompleteLoad.message'),
    visibilityTime: INCOMPLETE_LOAD_VISIBILITY_MS,
    onHide,
  });
}

export function showSuccessToast(title: string): void {
  showToast({
    type: 'success',
    position: 'bottom',
    text1: title,
    visibilityTime: SUCCESS_VISIBILITY_MS,
  });
}

export function showNotificationToast(notification: PushNotification, onPress: () => void): void {
  showToast({
    type: 'notification',
    props: notification,
    visibilityTime: NOTIFICATION_VISIBILITY_MS,
    onPress: () => {
      Toast.hide();
      onPress();
    },
  });
}

/** Hides the current toast if it shows a notification that matches `predicate`. */
export function hideNotificationToast(
  predicate: (notification: PushNotification) => boolean,
): void {
  const visibleToast = getVisibleToast();
  if (visibleToast?.type === 'notification' && predicate(visibleToast.props)) Toast.hide();
}
