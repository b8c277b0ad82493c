import { millisecondsInDay } from 'date-fns/constants';
import { getTimes } from 'suncalc';

import type { Position } from '../../types/geometry';
import type { TimeWindow } from '../airspace/activity';

/** A night spans two solar days, and a period can end on the day after its start. */
const SOLAR_DAY_OFFSETS = [-1, 0, 1, 2];

/** The sun on the calendar day of a flight's start, in the device's time zone. */
interface Daylight {
  sunriseMs: number | null;
  sunsetMs: number | null;
  polarPeriod: 'polarDay' | 'polarNight' | null;
  /** Whether any part of the flight is between sunset and sunrise. */
  isFlightInDarkness: boolean;
}

export function computeDaylight(position: Position, flight: TimeWindow): Daylight {
  const [longitude, latitude] = position;
  const start = new Date(flight.startMs);
  const times = getTimes(start, latitude, longitude, 0, -start.getTimezoneOffset());

  return {
    sunriseMs: times.sunrise?.getTime() ?? null,
    sunsetMs: times.sunset?.getTime() ?? null,
    polarPeriod: times.alwaysUp ? 'polarDay' : times.alwaysDown ? 'polarNight' : null,
    isFlightInDarkness: listDarkWindows(position, flight).length > 0,
  };
}

/** The parts of `period`, which lasts at most 24 hours, with the sun below the horizon. */
export function listDarkWindows(position: Position, period: TimeWindow): TimeWindow[] {
  const darkWindows = SOLAR_DAY_OFFSETS.flatMap((dayOffset) =>
    listSolarDayDarkWindows(position, period.startMs + dayOffset * millisecondsInDay),
  );
  return clipWindows(darkWindows, period);
}

/** The dark parts of the solar day that contains `timeMs`. */
function listSolarDayDarkWindows([longitude, latitude]: Position, timeMs: number): TimeWindow[] {
  const { solarNoon, sunrise, sunset, alwaysDown } = getTimes(
    new Date(timeMs),
    latitude,
    longitude,
  );
  const startMs = solarNoon.getTime() - millisecondsInDay / 2;
  const endMs = startMs + millisecondsInDay;

  if (alwaysDown) return [{ startMs, endMs }];
  return [
    { startMs, endMs: sunrise?.getTime() ?? startMs },
    { startMs: sunset?.getTime() ?? endMs, endMs },
  ];
}

function clipWindows(timeWindows: TimeWindow[], limits: TimeWindow): TimeWindow[] {
  return timeWindows
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, limits.startMs),
      endMs: Math.min(endMs, limits.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
