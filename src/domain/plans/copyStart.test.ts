import { getCopyStartMs } from './copyStart';

const NOW_MS = Date.parse('2027-01-09T14:32');

test.each([
  ['a past plan whose time is still ahead today', '2027-01-02T16:00', '2027-01-09T16:00'],
  ['a past plan whose time has passed today', '2027-01-02T09:00', '2027-01-10T09:00'],
  ['a past plan at the current time', '2027-01-02T14:32', '2027-01-10T14:32'],
  ['a plan from daylight saving time', '2026-07-01T16:00', '2027-01-09T16:00'],
  ['a plan later today', '2027-01-09T16:00', '2027-01-10T16:00'],
  ['a plan before a clock change', '2027-03-27T10:00', '2027-03-28T10:00'],
  ['a plan at the maximum lead time', '2027-04-09T10:00', '2027-01-10T10:00'],
])('the copy of %s keeps its local time', (_description, sourceStart, expectedStart) => {
  expect(getCopyStartMs(Date.parse(sourceStart), NOW_MS)).toBe(Date.parse(expectedStart));
});
