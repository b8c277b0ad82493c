import { findTimeWindowError, listHourWindows, resolveTimeWindow } from './timeWindow';

const NOW_MS = Date.parse('2027-01-09T12:30:00Z');
const HOUR_MS = 3_600_000;

test('a chosen start that has passed becomes now and keeps its duration', () => {
  const timeWindow = resolveTimeWindow(
    { startMs: NOW_MS - HOUR_MS, durationMs: 2 * HOUR_MS },
    NOW_MS,
  );

  expect(timeWindow).toEqual({ startMs: NOW_MS, endMs: NOW_MS + 2 * HOUR_MS });
});

test.each([
  ['2027-01-09T12:30Z', '2027-01-10T00:30Z', null],
  ['2027-01-09T12:30Z', '2027-01-10T00:31Z', 'tooLong'],
  ['2027-01-09T12:30Z', '2027-01-09T12:30Z', 'endNotAfterStart'],
  ['2027-01-09T12:29Z', '2027-01-09T13:00Z', 'startInPast'],
  ['2027-04-09T12:30Z', '2027-04-09T13:00Z', null],
  ['2027-04-09T12:31Z', '2027-04-09T13:00Z', 'startTooFarAhead'],
])('%s to %s has the error %s', (start, end, expectedError) => {
  expect(findTimeWindowError({ startMs: Date.parse(start), endMs: Date.parse(end) }, NOW_MS)).toBe(
    expectedError,
  );
});

test('the first hour window starts at the given time and the next on the hour', () => {
  expect(listHourWindows(NOW_MS).slice(0, 2)).toEqual([
    { startMs: NOW_MS, endMs: Date.parse('2027-01-09T13:00Z') },
    { startMs: Date.parse('2027-01-09T13:00Z'), endMs: Date.parse('2027-01-09T14:00Z') },
  ]);
});

test('the first hour window is not empty in the hour that daylight saving time repeats', () => {
  const fromMs = Date.parse('2027-10-31T02:30+01:00');

  expect(listHourWindows(fromMs)[0]).toEqual({
    startMs: fromMs,
    endMs: Date.parse('2027-10-31T03:00+01:00'),
  });
});
