import Toast from 'react-native-toast-message';

import { i18n } from '../i18n';

export function showErrorToast(title: string, message?: string): void {
  Toast.show({ type: 'error', text1: title, text2: message });
}

export function showStorageErrorToast(): void {
  showErrorToast(i18n.t('common.storageError.title'), i18n.t('common.storageError.message'));
}
