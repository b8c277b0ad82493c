import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';

import type { Language } from '../types/api';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Not translated, so that users can find their own language from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const DATE_LOCALES: Record<Language, Locale> = { en: enGB, fr, de };

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported of `languageCodes`, or else the default language. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
