import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../types/api';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { DEFAULT_LANGUAGE, resolveLanguage } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders values as text, never as markup.
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return resolveLanguage([i18n.language]);
}
