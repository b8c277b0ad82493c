import { useTranslation } from 'react-i18next';

import { useAdapters } from '../platform/AdaptersContext';
import { showErrorToast } from '../services/toasts';

/** Returns a function that opens `url`, or shows `contactText` in a toast if no app handles it. */
export function useOpenContactUrl(): (url: string, contactText: string) => void {
  const { t } = useTranslation();
  const { system } = useAdapters();

  return (url, contactText) => {
    system.openUrl(url).catch(() => showErrorToast(t('zone.contact.openFailed'), contactText));
  };
}
