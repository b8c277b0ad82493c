// `startOfSecond`, `startOfMinute` and `startOfHour` of date-fns work in local time. In the hour
// that repeats at the end of daylight saving time, their result is 1 h too early.
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

export function truncateToSecond(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInSecond);
}

export function truncateToMinute(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInMinute);
}

/** Uses the device's time zone, whose offset may not be a whole number of hours. */
export function truncateToHour(timeMs: number): number {
  return truncateToMinute(timeMs) - new Date(timeMs).getMinutes() * millisecondsInMinute;
}
