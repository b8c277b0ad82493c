import { isSameDay } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { TimeWindow } from '../airspace/activity';
import { truncateToMinute } from '../truncateTime';
import type { Leg } from './recordedFlight';

type LegTimeError = 'endNotAfterStart' | 'endInFuture' | 'durationTooLong' | 'overlap';

// server/clearway/flight_logs enforces the same three limits.
export const MIN_LEG_TIME_MS = Date.UTC(2000, 0);
const MAX_LEG_DURATION_MS = millisecondsInDay;
const MAX_CLOCK_SKEW_MS = 5 * millisecondsInMinute;

/** About one battery. */
const DEFAULT_LEG_DURATION_MS = 20 * millisecondsInMinute;

export function findLegTimeError(
  { startMs, endMs }: Leg,
  otherLegs: Leg[],
  nowMs: number,
): LegTimeError | null {
  if (endMs <= startMs) return 'endNotAfterStart';
  if (endMs > nowMs + MAX_CLOCK_SKEW_MS) return 'endInFuture';
  if (endMs - startMs > MAX_LEG_DURATION_MS) return 'durationTooLong';
  return otherLegs.some((leg) => leg.startMs < endMs && startMs < leg.endMs) ? 'overlap' : null;
}

/** A leg that follows `previousLeg`, or else one that ends in the minute of `nowMs`. */
export function createDefaultLeg(id: string, nowMs: number, previousLeg?: Leg): Leg {
  const minuteMs = truncateToMinute(nowMs);
  const startMs = previousLeg?.endMs ?? minuteMs - DEFAULT_LEG_DURATION_MS;
  const elapsedMs = Math.max(0, minuteMs - startMs);
  return { id, startMs, endMs: startMs + Math.min(DEFAULT_LEG_DURATION_MS, elapsedMs) };
}

/** A take-off on another day takes the landing with it. Within a day, the landing stays. */
export function moveTakeOff({ startMs, endMs }: TimeWindow, timeMs: number): TimeWindow {
  const keepsLanding = isSameDay(timeMs, startMs) || isSameDay(timeMs, endMs);
  return { startMs: timeMs, endMs: keepsLanding ? endMs : timeMs + endMs - startMs };
}
