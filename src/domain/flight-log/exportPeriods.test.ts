import { getPeriodRange } from './exportPeriods';

test.each([
  ['thisMonth', '2027-01-01T00:10', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2027-01-09T12:00', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31T12:00', '2028-02-01', '2028-02-29'],
  ['thisYear', '2027-01-09T12:00', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-01-09T12:00', '2026-01-01', '2026-12-31'],
] as const)('%s at %s is %s to %s', (period, localTime, firstDate, lastDate) => {
  expect(getPeriodRange(period, Date.parse(localTime))).toEqual({ firstDate, lastDate });
});
