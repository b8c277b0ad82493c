import { formatFlightTime } from './flightTime';

test.each([
  [0, '0:00'],
  [2460, '0:41'],
  [3590, '1:00'],
  [671_040, '186:24'],
])('%d s is formatted as %s', (durationS, expected) => {
  expect(formatFlightTime(durationS)).toBe(expected);
});
