import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { MAX_START_LEAD_TIME_MS, MIN_HEIGHT_M } from '../../constants/limits';
import type { Verdict } from '../../types/api';
import { listHourlyStartsMs } from '../flight/timeWindow';
import { findNextActiveWindow, isZoneActive, type TimeWindow } from './activity';
import type { Airspace } from './airspace';
import { type CheckResult, type Flight, getVerdict } from './check';
import { overlapsHeightBand } from './heightBand';
import { findZoneMatches, type ZoneMatch } from './zoneMatch';

export const SEARCH_DURATION_MS = 7 * millisecondsInDay;

/** How the verdict of a flight changes with its height or its start, at the same duration. */
export interface Outlook {
  /** The greatest Allowed height in whole metres. Null if none is, or the flight is Allowed. */
  allowedHeightM: number | null;
  /** The next Allowed start on a whole minute. Null if none is, or the flight is Allowed. */
  allowedStartMs: number | null;
  /** When a restricting zone is first active. Null if none is within SEARCH_DURATION_MS. */
  restrictedFromMs: number | null;
  hourlyVerdicts: { startMs: number; verdict: Verdict }[];
}

/** `result` is the check of `flight`. Returns null if it has no verdict. */
export function computeOutlook(
  airspace: Airspace,
  flight: Flight,
  result: CheckResult,
  nowMs: number,
): Outlook | null {
  if (result.verdict === null) return null;

  // The only geometry test: every candidate below filters these matches by time.
  const matches = findZoneMatches(
    airspace,
    flight.area,
    (zone, volume) => zone.restriction !== 'info' && overlapsHeightBand(volume, flight.maxHeightM),
  );
  const durationMs = flight.endMs - flight.startMs;
  const isAllowed = result.verdict === 'allowed';

  return {
    allowedHeightM: isAllowed ? null : findAllowedHeightM(matches, flight),
    allowedStartMs: isAllowed ? null : findAllowedStartMs(matches, flight, nowMs),
    restrictedFromMs: findRestrictedFromMs(matches, flight.startMs),
    hourlyVerdicts: listHourlyStartsMs(flight.startMs, nowMs).map((startMs) => ({
      startMs,
      verdict: getVerdict(filterActiveMatches(matches, { startMs, endMs: startMs + durationMs })),
    })),
  };
}

function filterActiveMatches(matches: ZoneMatch[], timeWindow: TimeWindow): ZoneMatch[] {
  return matches.filter(({ zone }) => isZoneActive(zone, timeWindow));
}

function findAllowedHeightM(matches: ZoneMatch[], timeWindow: TimeWindow): number | null {
  const floorsM = filterActiveMatches(matches, timeWindow).flatMap(({ volumes }) =>
    volumes.map(({ lowerM }) => lowerM),
  );
  const heightM = Math.floor(Math.min(...floorsM));
  return heightM >= MIN_HEIGHT_M ? heightM : null;
}

function findAllowedStartMs(
  matches: ZoneMatch[],
  timeWindow: TimeWindow,
  nowMs: number,
): number | null {
  const durationMs = timeWindow.endMs - timeWindow.startMs;
  const latestStartMs = Math.min(
    timeWindow.startMs + SEARCH_DURATION_MS,
    nowMs + MAX_START_LEAD_TIME_MS,
  );

  let { startMs } = timeWindow;
  while (startMs <= latestStartMs) {
    const activeMatches = filterActiveMatches(matches, { startMs, endMs: startMs + durationMs });
    if (activeMatches.length === 0) return startMs;
    // Every start before the end of an overlapping active window overlaps that window too.
    const endsMs = listNextActiveWindows(activeMatches, startMs).map(({ endMs }) => endMs);
    startMs = Math.ceil(Math.max(...endsMs) / millisecondsInMinute) * millisecondsInMinute;
  }
  return null;
}

function findRestrictedFromMs(matches: ZoneMatch[], fromMs: number): number | null {
  const startsMs = listNextActiveWindows(matches, fromMs).map(({ startMs }) => startMs);
  const restrictedFromMs = Math.min(...startsMs);
  return restrictedFromMs <= fromMs + SEARCH_DURATION_MS ? restrictedFromMs : null;
}

function listNextActiveWindows(matches: ZoneMatch[], fromMs: number): TimeWindow[] {
  return matches.flatMap(({ zone }) => findNextActiveWindow(zone, fromMs) ?? []);
}
