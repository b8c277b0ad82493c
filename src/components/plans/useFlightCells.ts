import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';

/** The start, end and height of a plan, for a DataStrip. */
export function useFlightCells(plan: Plan): { label: string; value: string }[] {
  const { t } = useTranslation();
  const { formatHeight, formatInstant, formatTime } = useFormatters();
  const startMs = Date.parse(plan.start);

  return [
    { label: t('plans.fields.start'), value: formatTime(startMs) },
    // Relative to the start, so that an end after midnight shows its weekday.
    { label: t('plans.fields.end'), value: formatInstant(Date.parse(plan.end), startMs) },
    { label: t('plans.fields.height'), value: formatHeight(plan.maxHeightM) },
  ];
}
