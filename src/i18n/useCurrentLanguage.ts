import { useTranslation } from 'react-i18next';

import type { Language } from '../types/api';
import { resolveLanguage } from './languages';

export function useCurrentLanguage(): Language {
  return resolveLanguage([useTranslation().i18n.language]);
}
