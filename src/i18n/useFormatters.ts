import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentLanguage } from '.';
import { createFormatters, type Formatters } from './formatters';
import { DATE_LOCALES } from './languages';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = DATE_LOCALES[getCurrentLanguage()];

  return useMemo(() => createFormatters(t, locale), [locale, t]);
}
