import { addDays, parseISO } from 'date-fns';

import type { DateRange } from '../types/dates';

/** The half-open interval that the API's `from` and `to` parameters take. */
export function convertToTimeFilter(dateRange: DateRange): { from: string; to: string } {
  return {
    from: parseISO(dateRange.firstDate).toISOString(),
    to: addDays(parseISO(dateRange.lastDate), 1).toISOString(),
  };
}
