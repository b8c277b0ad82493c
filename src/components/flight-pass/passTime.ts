import { formatISO } from 'date-fns';

import type { Formatters } from '../../i18n/formatters';

/** "9 Jan 2027, 14:32 CET". Never relative, because a printed pass is read on another day. */
export function formatPassTime(time: string | number, formatters: Formatters): string {
  const { formatCalendarDate, formatTime, formatTimeZone } = formatters;
  const timeMs = new Date(time).getTime();
  const date = formatCalendarDate(formatISO(timeMs, { representation: 'date' }));

  return `${date}, ${formatTime(timeMs)} ${formatTimeZone(timeMs)}`;
}
