import { addDays, differenceInCalendarDays } from 'date-fns';

import { MAX_START_LEAD_TIME_MS } from '../../constants/limits';

/**
 * The local time of day of `sourceStartMs`, on the first later day on which it is still ahead.
 * If that day exceeds the maximum lead time, it is the first occurrence after `nowMs`.
 */
export function getCopyStartMs(sourceStartMs: number, nowMs: number): number {
  const getStartMs = (dayOffset: number): number => addDays(sourceStartMs, dayOffset).getTime();
  const todayOffset = differenceInCalendarDays(nowMs, sourceStartMs);
  const firstFutureOffset = getStartMs(todayOffset) > nowMs ? todayOffset : todayOffset + 1;
  const startMs = getStartMs(Math.max(1, firstFutureOffset));

  return startMs - nowMs > MAX_START_LEAD_TIME_MS ? getStartMs(firstFutureOffset) : startMs;
}
