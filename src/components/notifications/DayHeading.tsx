import { differenceInCalendarDays, isSameYear } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../ui/Text';

/** Names the day of a past instant in the device's time zone. */
export function DayHeading({ isoTime }: { isoTime: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, formatWeekdayDate } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const timeMs = Date.parse(isoTime);

  function formatDay(): string {
    const elapsedDayCount = differenceInCalendarDays(nowMs, timeMs);
    if (elapsedDayCount === 0) return t('common.today');
    if (elapsedDayCount === 1) return t('notifications.yesterday');
    return isSameYear(timeMs, nowMs) ? formatWeekdayDate(timeMs) : formatCalendarDate(isoTime);
  }

  return (
    <Text role="heading" variant="label" color="textTertiary">
      {formatDay()}
    </Text>
  );
}
