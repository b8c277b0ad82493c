import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { i18n } from '../i18n';
import type { PushNotification } from '../platform/push';

const SUCCESS_VISIBILITY_MS = 2500;
const INCOMPLETE_LOAD_VISIBILITY_MS = 15_000;
export const NOTIFICATION_VISIBILITY_MS = 6000;

let visibleToast: ToastShowParams | null = null;

function showToast(params: ToastShowParams): void {
  const toast: ToastShowParams = {
    ...params,
    onHide: () => {
      if (visibleToast === toast) visibleToast = null;
      params.onHide?.();
    },
  };
  visibleToast = toast;
  Toast.show(toast);
}

/** Shows `toast` in the current host, unless it has been hidden or replaced. */
export function restoreToast(toast: ToastShowParams): void {
  if (toast === visibleToast) Toast.show(toast);
}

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
  if (visibleToast?.type === 'notification' && predicate(visibleToast.props)) Toast.hide();
}
