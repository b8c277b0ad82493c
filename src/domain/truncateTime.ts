// `startOfSecond` and `startOfMinute` of date-fns work in local time. In the hour that repeats at
// the end of daylight saving time, their result is 1 h too early.
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

export function truncateToSecond(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInSecond);
}

export function truncateToMinute(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInMinute);
}
