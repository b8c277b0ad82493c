import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import type { FlightLogSummary, FlightTotals } from '../../types/api';

/** "0:41", "186:24": a logbook's notation, which is the same in every language. */
export function formatFlightTime(durationS: number): string {
  const totalMinutes = Math.round(durationS / secondsInMinute);
  const minutes = String(totalMinutes % minutesInHour).padStart(2, '0');
  return `${Math.floor(totalMinutes / minutesInHour)}:${minutes}`;
}

/** Returns a dash while `summary` is unknown. A summary omits whatever has no flights. */
export function formatTotalTime(
  summary: FlightLogSummary | undefined,
  findTotals: (summary: FlightLogSummary) => FlightTotals | undefined,
): string {
  return summary ? formatFlightTime(findTotals(summary)?.durationS ?? 0) : '–';
}
