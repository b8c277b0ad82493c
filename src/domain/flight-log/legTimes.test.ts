import { findLegTimeError, moveTakeOff } from './legTimes';

const NOW_MS = Date.parse('2027-01-09T12:00Z');

function buildLeg(start: string, end: string) {
  return {
    id: 'leg',
    startMs: Date.parse(`2027-01-${start}Z`),
    endMs: Date.parse(`2027-01-${end}Z`),
  };
}

test.each([
  ['08T23:20', '09T01:00', null],
  ['09T09:20', '09T09:40', null],
  ['09T09:19', '09T09:40', 'overlap'],
  ['09T10:00', '09T10:00', 'endNotAfterStart'],
  ['09T11:50', '09T12:05', null],
  ['09T11:50', '09T12:06', 'endInFuture'],
  ['07T10:00', '08T10:01', 'durationTooLong'],
])('a leg from %s to %s has the error %s', (start, end, expected) => {
  const otherLegs = [buildLeg('09T09:00', '09T09:20')];

  expect(findLegTimeError(buildLeg(start, end), otherLegs, NOW_MS)).toBe(expected);
});

test.each([
  ['09T09:05', '09T09:20'],
  ['05T15:00', '05T15:20'],
])('after the take-off moves to %s, the landing is at %s', (start, expectedEnd) => {
  const { startMs, endMs } = buildLeg(start, expectedEnd);

  expect(moveTakeOff(buildLeg('09T09:00', '09T09:20'), startMs)).toEqual({ startMs, endMs });
});
