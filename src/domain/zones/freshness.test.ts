import { getFreshness } from './freshness';

const NOW_MS = Date.parse('2027-01-09T12:00:00Z');
const LIVE_INPUT = {
  dataAsOf: '2027-01-09T11:55:00Z',
  feedDefect: null,
  isConnected: true,
  hasSyncFailed: false,
  lastSyncMs: NOW_MS,
  nowMs: NOW_MS,
};

test.each([
  { dataAsOf: '2027-01-09T06:00:00Z', expectedDefect: null },
  { dataAsOf: '2027-01-09T05:59:59Z', expectedDefect: 'tooOld' },
  { dataAsOf: null, expectedDefect: 'missing' },
])(
  'at noon, data as of $dataAsOf has the defect $expectedDefect',
  ({ dataAsOf, expectedDefect }) => {
    expect(getFreshness({ ...LIVE_INPUT, dataAsOf }).defect).toBe(expectedDefect);
  },
);

test('live data needs no warning', () => {
  expect(getFreshness(LIVE_INPUT).mayBeOutdated).toBe(false);
});

test.each([
  { isConnected: false },
  { hasSyncFailed: true },
  { feedDefect: 'expiredZones' as const },
  { feedDefect: 'unreadableZones' as const },
  { dataAsOf: '2027-01-08T12:00:00Z' },
  { lastSyncMs: Date.parse('2027-01-09T11:50:00Z') },
])('%j needs the warning', (overrides) => {
  expect(getFreshness({ ...LIVE_INPUT, ...overrides }).mayBeOutdated).toBe(true);
});
