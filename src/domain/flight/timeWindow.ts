import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { MAX_FLIGHT_DURATION_MS, MAX_START_LEAD_TIME_MS } from '../../constants/limits';
import type { TimeWindow } from '../airspace/activity';
import { truncateToHour } from '../truncateTime';

/** The user's choice. A null `startMs` means now, and moves with the clock. */
export interface TimeSelection {
  startMs: number | null;
  durationMs: number;
}

export type TimeWindowError = 'startInPast' | 'startTooFarAhead' | 'endNotAfterStart' | 'tooLong';

export const DEFAULT_TIME_SELECTION: TimeSelection = {
  startMs: null,
  durationMs: millisecondsInHour,
};

/** A chosen start that has passed becomes now. */
export function resolveTimeWindow(selection: TimeSelection, nowMs: number): TimeWindow {
  const startMs = Math.max(selection.startMs ?? nowMs, nowMs);
  return { startMs, endMs: startMs + selection.durationMs };
}

export function findTimeWindowError(
  { startMs, endMs }: TimeWindow,
  nowMs: number,
): TimeWindowError | null {
  if (startMs < nowMs) return 'startInPast';
  if (startMs - nowMs > MAX_START_LEAD_TIME_MS) return 'startTooFarAhead';
  if (endMs <= startMs) return 'endNotAfterStart';
  if (endMs - startMs > MAX_FLIGHT_DURATION_MS) return 'tooLong';
  return null;
}

/** The rest of the clock hour that contains `fromMs`, then the 23 full hours after it. */
export function listHourWindows(fromMs: number): TimeWindow[] {
  const firstHourMs = truncateToHour(fromMs);

  return Array.from({ length: 24 }, (_, index) => ({
    startMs: Math.max(firstHourMs + index * millisecondsInHour, fromMs),
    endMs: firstHourMs + (index + 1) * millisecondsInHour,
  }));
}

/**
 * The valid hourly starts of the 24-hour period that contains `selectedMs`. Periods count from the
 * current hour, so selecting one of the returned starts gives the same list.
 */
export function listHourlyStartsMs(selectedMs: number, nowMs: number): number[] {
  const currentHourMs = truncateToHour(nowMs);
  const periodIndex = Math.floor((selectedMs - currentHourMs) / millisecondsInDay);

  return listHourWindows(Math.max(currentHourMs + periodIndex * millisecondsInDay, nowMs))
    .map(({ startMs }) => startMs)
    .filter((startMs) => startMs - nowMs <= MAX_START_LEAD_TIME_MS);
}
