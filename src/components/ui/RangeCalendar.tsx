import { clsx } from 'clsx';
import { addDays, eachDayOfInterval, formatISO, parseISO, startOfISOWeek } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useFormatters } from '../../i18n/useFormatters';
import type { DateRange } from '../../types/dates';
import { IconButton } from './IconButton';
import { COMPACT_MAX_FONT_SCALE, Text } from './Text';

const MONDAY_INDEX = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface DayMarking {
  selected?: boolean;
  startingDay?: boolean;
  endingDay?: boolean;
}

function createMarkings({ firstDate, lastDate }: DateRange): Record<string, DayMarking> {
  const days = eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) });
  return Object.fromEntries(
    days
      .map((day) => formatISO(day, { representation: 'date' }))
      .map((date) => [
        date,
        { selected: true, startingDay: date === firstDate, endingDay: date === lastDate },
      ]),
  );
}

interface MonthHeaderProps {
  month: Pick<Date, 'getTime'>;
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatWeekday } = useFormatters();
  const monday = startOfISOWeek(month.getTime());

  return (
    <View className="mb-1 gap-3">
      <View className="flex-row items-center gap-2 narrow:px-3.5">
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text aria-live="polite" variant="navigationTitle" className="flex-1 text-center">
          {formatMonth(month.getTime())}
        </Text>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {Array.from({ length: daysInWeek }, (_, index) => (
          <Text
            key={index}
            variant="label"
            color="textTertiary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(addDays(monday, index).getTime())}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: DayMarking;
  onPress?: (date: DateData) => void;
}

function DayCell({ date, state, marking, onPress }: DayCellProps): ReactElement | null {
  const { formatCalendarDate } = useFormatters();
  if (!date) return null;
  const isEndpoint = marking?.startingDay || marking?.endingDay;

  return (
    <Pressable
      role="button"
      aria-label={formatCalendarDate(date.dateString)}
      aria-selected={marking?.selected === true}
      onPress={() => onPress?.(date)}
      className="h-11 self-stretch py-0.5 active:opacity-70"
    >
      <View
        className={clsx(
          'flex-1 items-center justify-center',
          marking?.selected && (isEndpoint ? 'bg-accent' : 'bg-accent/20'),
          marking?.startingDay && 'rounded-l-input',
          marking?.endingDay && 'rounded-r-input',
          state === 'today' && !marking?.selected && 'rounded-input border border-accent',
        )}
      >
        <Text
          variant="dataValue"
          color={isEndpoint ? 'background' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </Pressable>
  );
}

interface RangeCalendarProps {
  /** A day of the month that is shown first. By default, today. */
  initialDate?: string;
  range: DateRange | null;
  onDatePress: (date: string) => void;
}

export function RangeCalendar({
  initialDate,
  range,
  onDatePress,
}: RangeCalendarProps): ReactElement {
  const [today] = useState(() => formatISO(Date.now(), { representation: 'date' }));

  return (
    <Calendar
      initialDate={initialDate ?? today}
      firstDay={MONDAY_INDEX}
      hideExtraDays
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      markedDates={range ? createMarkings(range) : {}}
      onDayPress={({ dateString }) => onDatePress(dateString)}
    />
  );
}
