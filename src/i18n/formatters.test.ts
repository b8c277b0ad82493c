import { enGB } from 'date-fns/locale/en-GB';

import { i18n } from '.';
import { createFormatters } from './formatters';
import { DATE_LOCALES } from './languages';

const formatters = createFormatters(i18n.t, enGB);
const NOW_MS = Date.parse('2027-01-09T14:32:00+01:00');

test.each([
  ['2027-01-09T21:00:00+01:00', '21:00'],
  ['2027-01-10T06:00:00+01:00', 'Sun 06:00'],
  ['2027-01-08T23:00:00+01:00', '8 Jan 23:00'],
  ['2027-01-16T06:00:00+01:00', '16 Jan 06:00'],
  ['2028-02-14T18:00:00+01:00', '14 Feb 2028 18:00'],
])('on 9 January 2027, %s reads "%s"', (time, expectedText) => {
  expect(formatters.formatInstant(Date.parse(time), NOW_MS)).toBe(expectedText);
});

test('a range past midnight names the day of its end', () => {
  const text = formatters.formatTimeRange(
    Date.parse('2027-01-09T23:20+01:00'),
    Date.parse('2027-01-10T01:00+01:00'),
    NOW_MS,
  );

  expect(text).toBe('Today 23:20–Sun 01:00');
});

test.each([
  ['2027-01-09T12:00:00Z', 'CET'],
  ['2027-04-01T12:00:00Z', 'CEST'],
])('the time zone at %s is %s', (time, expectedText) => {
  expect(formatters.formatTimeZone(Date.parse(time))).toBe(expectedText);
});

test('a time zone name keeps an offset that Hermes splits off', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValueOnce([
    { type: 'timeZoneName', value: 'UTC' },
    { type: 'literal', value: '+' },
    { type: 'year', value: '1' },
  ]);

  expect(formatters.formatTimeZone(NOW_MS)).toBe('UTC+1');
});

test.each([
  [45, '45 min'],
  [90, '1 h 30 min'],
  [720, '12 h'],
  [7200, '5 days'],
])('%i minutes read "%s"', (minutes, expectedText) => {
  expect(formatters.formatDuration(minutes * 60_000)).toBe(expectedText);
});

test.each([
  [999.9, '999 m'],
  [1490, '1.4 km'],
])('a distance of %d m is rounded down to "%s"', (distanceM, expectedText) => {
  expect(formatters.formatDistance(distanceM)).toBe(expectedText);
});

test('a position names its hemispheres', () => {
  expect(formatters.formatPosition([-8.2, -20.9])).toBe('20.90000° S, 8.20000° W');
});

test.each([
  ['en', '27 Jan 2027'],
  ['fr', '27 janv. 2027'],
  ['de', '27. Jan. 2027'],
] as const)('a calendar date in %s reads "%s"', (language, expectedText) => {
  const { formatCalendarDate } = createFormatters(i18n.getFixedT(language), DATE_LOCALES[language]);

  expect(formatCalendarDate('2027-01-27')).toBe(expectedText);
});

test.each([
  [-2, '0 min'],
  [59, '59 min'],
  [119, '1 h'],
  [4000, '2 days'],
])('an elapsed time of %i minutes reads "%s"', (minutes, expectedText) => {
  expect(formatters.formatElapsedTime(NOW_MS - minutes * 60_000, NOW_MS)).toBe(expectedText);
});
