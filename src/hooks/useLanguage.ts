import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { i18n } from '../i18n';
import { resolveLanguage } from '../i18n/languages';
import { usePreferencesStore } from '../store/preferencesStore';
import type { Language } from '../types/api';
import { useUpdateLanguageMutation } from './accountMutations';
import { useAccountQuery } from './accountQueries';
import { useIsConnected } from './useDeviceStatus';
import { useSessionToken } from './useSessionToken';

export function useDeviceLanguage(): Language {
  return resolveLanguage(useLocales().map((locale) => locale.languageCode));
}

/** Keeps i18next on the preferred language, or else on the device's. */
export function useLanguageTracking(): void {
  const deviceLanguage = useDeviceLanguage();

  useEffect(() => {
    function applyLanguage(): void {
      const language = usePreferencesStore.getState().language ?? deviceLanguage;
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }

    applyLanguage();
    // A store listener runs as the saved preference is restored, before the first screen renders.
    return usePreferencesStore.subscribe(applyLanguage);
  }, [deviceLanguage]);
}

/** Sends the language to the server for its emails. Each account refetch retries a failure. */
export function useAccountLanguageSync(): void {
  const deviceLanguage = useDeviceLanguage();
  const language = usePreferencesStore((state) => state.language) ?? deviceLanguage;
  const hasValidSession = useSessionToken() !== null;
  const canSync = useIsConnected() && hasValidSession;
  const { data: account, dataUpdatedAt } = useAccountQuery();
  const { mutate: updateLanguage } = useUpdateLanguageMutation();
  const isOutOfSync = account !== undefined && account.user.language !== language;

  useEffect(() => {
    if (canSync && isOutOfSync) updateLanguage(language);
  }, [canSync, dataUpdatedAt, isOutOfSync, language, updateLanguage]);
}
