import { enGB } from 'date-fns/locale/en-GB';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from './formatters';

export function useFormatters(): Formatters {
  const { t } = useTranslation();

  return useMemo(() => createFormatters(t, enGB), [t]);
}
