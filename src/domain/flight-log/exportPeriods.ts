import {
  endOfMonth,
  endOfYear,
  formatISO,
  startOfMonth,
  startOfYear,
  subMonths,
  subYears,
} from 'date-fns';

import type { DateRange } from '../../types/dates';

export const EXPORT_PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'all'] as const;

export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

function createDateRange(first: Date, last: Date): DateRange {
  return {
    firstDate: formatISO(first, { representation: 'date' }),
    lastDate: formatISO(last, { representation: 'date' }),
  };
}

export function getPeriodRange(period: ExportPeriod, nowMs: number): DateRange | null {
  if (period === 'all') return null;
  if (period === 'thisMonth' || period === 'lastMonth') {
    const date = subMonths(nowMs, period === 'lastMonth' ? 1 : 0);
    return createDateRange(startOfMonth(date), endOfMonth(date));
  }
  const date = subYears(nowMs, period === 'lastYear' ? 1 : 0);
  return createDateRange(startOfYear(date), endOfYear(date));
}
