import {
  differenceInCalendarDays,
  format,
  isSameDay,
  isSameYear,
  type Locale,
  parseISO,
} from 'date-fns';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import type { TFunction } from 'i18next';

import type { Position } from '../types/geometry';

/** Times are in the device's time zone. */
export interface Formatters {
  /** "14:32" */
  formatTime: (timeMs: number) => string;
  /** "CET" */
  formatTimeZone: (timeMs: number) => string;
  /** "Sat 9 Jan" */
  formatWeekdayDate: (timeMs: number) => string;
  /** "Sat" */
  formatWeekday: (timeMs: number) => string;
  /** "January 2027" */
  formatMonth: (timeMs: number) => string;
  /** "27 Jan 2027" for "2027-01-27", in every time zone. */
  formatCalendarDate: (isoDate: string) => string;
  /** "21:00" today, "Sun 06:00" within six days, otherwise "14 Feb 18:00". */
  formatInstant: (timeMs: number, nowMs: number) => string;
  /** "Today 14:32–15:32" */
  formatTimeRange: (startMs: number, endMs: number, nowMs: number) => string;
  /** "1 h 30 min" */
  formatDuration: (durationMs: number) => string;
  /** "3:12", "1:12:24": rounded up to a second. */
  formatCountdown: (remainingMs: number) => string;
  /** "52 min", "3 h", "2 days": rounded down to the largest unit. */
  formatElapsedTime: (startMs: number, nowMs: number) => string;
  /** "1,500.5" */
  formatNumber: (value: number) => string;
  /** "1,500 m" */
  formatHeight: (heightM: number) => string;
  /** "300 m", "1.4 km" */
  formatDistance: (distanceM: number) => string;
  /** "49.61160° N, 6.13190° E" */
  formatPosition: (position: Position) => string;
}

export function createFormatters(t: TFunction, locale: Locale): Formatters {
  function formatTime(timeMs: number): string {
    return format(timeMs, 'HH:mm');
  }

  function formatTimeZone(timeMs: number): string {
    const parts = new Intl.DateTimeFormat(locale.code, { timeZoneName: 'short' }).formatToParts(
      timeMs,
    );
    const nameIndex = parts.findIndex((part) => part.type === 'timeZoneName');
    if (nameIndex === -1) return format(timeMs, 'O');
    // The name ends the text. Hermes on iOS splits "GMT+1" into three parts.
    return parts
      .slice(nameIndex)
      .map((part) => part.value)
      .join('');
  }

  function formatWeekdayDate(timeMs: number): string {
    return format(timeMs, t('common.datePatterns.weekdayDate'), { locale });
  }

  function formatWeekday(timeMs: number): string {
    return format(timeMs, 'EEE', { locale });
  }

  function formatMonth(timeMs: number): string {
    return format(timeMs, 'LLLL yyyy', { locale });
  }

  function formatCalendarDate(isoDate: string): string {
    return format(parseISO(isoDate), t('common.datePatterns.dayMonthYear'), { locale });
  }

  function formatInstant(timeMs: number, nowMs: number): string {
    const dayOffset = differenceInCalendarDays(timeMs, nowMs);
    if (dayOffset === 0) return formatTime(timeMs);
    if (dayOffset > 0 && dayOffset <= 6) return format(timeMs, 'EEE HH:mm', { locale });
    const datePattern = isSameYear(timeMs, nowMs)
      ? t('common.datePatterns.dayMonth')
      : t('common.datePatterns.dayMonthYear');
    return `${format(timeMs, datePattern, { locale })} ${formatTime(timeMs)}`;
  }

  function formatDay(timeMs: number, nowMs: number): string {
    const dayOffset = differenceInCalendarDays(timeMs, nowMs);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatWeekdayDate(timeMs);
  }

  function formatTimeRange(startMs: number, endMs: number, nowMs: number): string {
    const endPattern = isSameDay(startMs, endMs) ? 'HH:mm' : 'EEE HH:mm';
    return `${formatDay(startMs, nowMs)} ${formatTime(startMs)}–${format(endMs, endPattern, { locale })}`;
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / millisecondsInMinute);
    const hours = Math.floor(totalMinutes / minutesInHour);
    const minutes = totalMinutes % minutesInHour;
    if (hours === 0) return t('common.units.minutes', { minutes });
    if (minutes > 0) return t('common.units.hoursMinutes', { hours, minutes });
    if (hours % 24 === 0) return t('common.units.days', { count: hours / 24 });
    return t('common.units.hours', { hours });
  }

  function formatCountdown(remainingMs: number): string {
    const totalSeconds = Math.ceil(remainingMs / millisecondsInSecond);
    const hours = Math.floor(totalSeconds / secondsInHour);
    const minutes = String(Math.floor(totalSeconds / secondsInMinute) % minutesInHour);
    const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
  }

  function formatElapsedTime(startMs: number, nowMs: number): string {
    // `startMs` can come from a clock that is ahead of the device's.
    const elapsedMs = Math.max(0, nowMs - startMs);
    const unitMs =
      [millisecondsInDay, millisecondsInHour].find((candidateMs) => elapsedMs >= candidateMs) ??
      millisecondsInMinute;
    return formatDuration(elapsedMs - (elapsedMs % unitMs));
  }

  function formatNumber(value: number): string {
    return t('common.number', { value: Number(value.toFixed(1)) });
  }

  function formatHeight(heightM: number): string {
    return t('common.units.m', { value: Number(heightM.toFixed(1)) });
  }

  function formatDistance(distanceM: number): string {
    // Rounded down, so that a zone never seems further away than it is.
    if (distanceM < 1000) return t('common.units.m', { value: Math.floor(distanceM) });
    return t('common.units.km', { value: Math.floor(distanceM / 100) / 10 });
  }

  function formatPosition([longitude, latitude]: Position): string {
    const latitudeText = `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? 'S' : 'N'}`;
    const longitudeText = `${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? 'W' : 'E'}`;
    return `${latitudeText}, ${longitudeText}`;
  }

  return {
    formatTime,
    formatTimeZone,
    formatWeekdayDate,
    formatWeekday,
    formatMonth,
    formatCalendarDate,
    formatInstant,
    formatTimeRange,
    formatDuration,
    formatCountdown,
    formatElapsedTime,
    formatNumber,
    formatHeight,
    formatDistance,
    formatPosition,
  };
}
