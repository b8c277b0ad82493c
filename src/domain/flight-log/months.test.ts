import { getMonthKey, listChartMonths } from './months';

test('the month of a time is its local month', () => {
  expect(getMonthKey('2026-12-31T23:30:00Z')).toBe('2027-01');
});

test('the chart has 12 months, with zero for a month without flights', () => {
  const byMonth = [{ month: '2026-02', durationS: 600, flightCount: 1, incidentCount: 0 }];

  const months = listChartMonths(byMonth, Date.parse('2027-01-31T12:00:00Z'));

  expect(months.map(({ durationS }) => durationS)).toEqual([600, ...Array(11).fill(0)]);
});
