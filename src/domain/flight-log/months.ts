import { eachMonthOfInterval, format, startOfMonth, subMonths } from 'date-fns';

import type { MonthTotals } from '../../types/api';

const CHART_MONTH_COUNT = 12;

/** "2027-01", in the device's time zone. */
export function getMonthKey(time: Date | number | string): string {
  return format(time, 'yyyy-MM');
}

/** The start of the 12 calendar months that end with the month of `nowMs`. */
export function getChartStart(nowMs: number): Date {
  return subMonths(startOfMonth(nowMs), CHART_MONTH_COUNT - 1);
}

export interface ChartMonth {
  startMs: number;
  durationS: number;
}

/** Oldest first, including the months without flights. */
export function listChartMonths(byMonth: MonthTotals[], nowMs: number): ChartMonth[] {
  return eachMonthOfInterval({ start: getChartStart(nowMs), end: nowMs }).map((start) => ({
    startMs: start.getTime(),
    durationS: byMonth.find(({ month }) => month === getMonthKey(start))?.durationS ?? 0,
  }));
}
