import { getRelativeDateGroup } from './dateGroup';

const TUESDAY_MS = Date.parse('2027-01-12T14:00:00+01:00');

test.each([
  ['2027-01-10T23:59', null],
  ['2027-01-11T00:00', 'yesterday'],
  ['2027-01-12T23:59', 'today'],
  ['2027-01-13T00:00', 'tomorrow'],
  ['2027-01-17T23:59', 'thisWeek'],
  ['2027-01-18T00:00', 'nextWeek'],
  ['2027-01-25T00:00', null],
])('on Tuesday 12 January, the local time %s is in the group %s', (time, expectedGroup) => {
  expect(getRelativeDateGroup(Date.parse(time), TUESDAY_MS)).toBe(expectedGroup);
});
