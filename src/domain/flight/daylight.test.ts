import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Position } from '../../types/geometry';
import { computeDaylight, listDarkWindows } from './daylight';

const LUXEMBOURG: Position = [6.13, 49.61];
const TROMSO: Position = [18.96, 69.65];

function getDaylight(position: Position, start: string, durationHours = 1) {
  const startMs = Date.parse(start);
  return computeDaylight(position, {
    startMs,
    endMs: startMs + durationHours * millisecondsInHour,
  });
}

test.each(['00:05', '12:00', '23:55'])(
  'a start at %s gives the sunrise of its calendar day',
  (time) => {
    const { sunriseMs } = getDaylight(LUXEMBOURG, `2027-01-09T${time}+01:00`);

    expect(Math.abs(sunriseMs! - Date.parse('2027-01-09T08:30+01:00'))).toBeLessThan(
      2 * millisecondsInMinute,
    );
  },
);

test.each([
  ['in daylight', '12:00', 1, false],
  ['across sunset', '16:30', 1, true],
  ['across sunrise', '08:00', 1, true],
  ['across midnight', '23:30', 2, true],
])('a flight %s (%s, %d h) has isFlightInDarkness=%p', (_, time, durationHours, expected) => {
  const daylight = getDaylight(LUXEMBOURG, `2027-01-09T${time}+01:00`, durationHours);

  expect(daylight.isFlightInDarkness).toBe(expected);
});

test('the dark windows of a period that starts at night reach into the next night', () => {
  const startMs = Date.parse('2027-01-09T22:00+01:00');
  const endMs = startMs + 24 * millisecondsInHour;

  const darkWindows = listDarkWindows(LUXEMBOURG, { startMs, endMs });

  expect([darkWindows.at(0), darkWindows.at(-1)]).toMatchObject([{ startMs }, { endMs }]);
});

test('detects a night between a start and an end in daylight', () => {
  expect(getDaylight(LUXEMBOURG, '2027-06-21T20:00+02:00', 12).isFlightInDarkness).toBe(true);
});

test.each([
  ['polarDay', '2027-06-21T23:30+02:00', false],
  ['polarNight', '2027-12-21T11:30+01:00', true],
])('%s has no sunrise and no sunset', (polarPeriod, start, isFlightInDarkness) => {
  expect(getDaylight(TROMSO, start, 2)).toMatchObject({
    sunriseMs: null,
    sunsetMs: null,
    polarPeriod,
    isFlightInDarkness,
  });
});
