// The toast library keeps its state in each host, and a modal's host unmounts with the modal.
import Toast, { type ToastShowParams } from 'react-native-toast-message';

let visibleToast: ToastShowParams | null = null;

export function getVisibleToast(): ToastShowParams | null {
  return visibleToast;
}

export function showToast(params: ToastShowParams): void {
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
