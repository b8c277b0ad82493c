import { differenceInCalendarDays, differenceInCalendarISOWeeks } from 'date-fns';

type RelativeDateGroup = 'yesterday' | 'today' | 'tomorrow' | 'thisWeek' | 'nextWeek';

/** Returns null for a time that is listed under its month. */
export function getRelativeDateGroup(timeMs: number, nowMs: number): RelativeDateGroup | null {
  const dayOffset = differenceInCalendarDays(timeMs, nowMs);
  if (dayOffset < -1) return null;
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';

  const weekOffset = differenceInCalendarISOWeeks(timeMs, nowMs);
  if (weekOffset === 0) return 'thisWeek';
  return weekOffset === 1 ? 'nextWeek' : null;
}
