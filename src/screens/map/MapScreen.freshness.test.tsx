import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildZone } from '../../../dev/fakes/zoneFactory';
import { advanceClock, launchApp, TEST_NOW } from '../../../dev/testing/launchApp';
import { createZoneServer } from '../../../dev/testing/zoneServer';
import type { Position } from '../../types/geometry';

const INSIDE_ZONE: Position = [6.13, 49.61];

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('shows the time of the last ingestion, not of the request', async () => {
  await launchApp(createZoneServer([], { dataAsOf: '2027-01-09T13:05:00Z' }));

  expect(screen.getByText('As of 14:05')).toBeOnTheScreen();
});

test('a live verdict carries no warning', async () => {
  await launchApp(createZoneServer());

  expect(screen.getByText('Allowed where you are')).toBeOnTheScreen();
  expect(screen.queryByText(/May be outdated/)).toBeNull();
});

test('losing the connection shows the banner and qualifies the verdict', async () => {
  const { device } = await launchApp(createZoneServer());

  act(() => device.setState({ isOnline: false }));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('May be outdated · as of 14:32')).toBeOnTheScreen();
});

test('a failing server qualifies the verdict', async () => {
  const server = createZoneServer();
  await launchApp(server);

  server.status = 503;
  await advanceClock(61_000);

  expect(screen.getByText('Can’t reach Clearway')).toBeOnTheScreen();
  expect(screen.getByText('May be outdated · as of 14:32')).toBeOnTheScreen();
});

test('data older than six hours shows the banner while online', async () => {
  await launchApp(createZoneServer([], { dataAsOf: '2027-01-09T06:24:00Z' }));

  expect(screen.getByText('Zone data is 7 hours old')).toBeOnTheScreen();
});

test.each([
  {
    feedDefect: 'expiredZones',
    expectedTitle: 'Most zones have expired',
    expectedWarning: 'May be outdated · most zones have expired',
  },
  {
    feedDefect: 'unreadableZones',
    expectedTitle: 'Some zones are missing',
    expectedWarning: 'May be incomplete · some zones are missing',
  },
] as const)(
  '$feedDefect shows the banner and qualifies the verdict',
  async ({ feedDefect, expectedTitle, expectedWarning }) => {
    await launchApp(createZoneServer([], { feedDefect }));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  },
);

test('a server that has ingested nothing gives no verdict', async () => {
  await launchApp(createZoneServer([], { dataAsOf: null }));

  expect(screen.getByText('Can’t check here')).toBeOnTheScreen();
});

test('a cold start offline answers from the cache', async () => {
  const { adapters } = await launchApp(
    createZoneServer([buildZone({ restriction: 'prohibited' })]),
  );

  await launchApp({
    fileStore: adapters.fileStore,
    deviceState: { isOnline: false, position: INSIDE_ZONE },
  });

  expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
});

test('a first launch offline explains that it needs one connection', async () => {
  await launchApp({ deviceState: { isOnline: false } });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('Retry loads the map after a failed first download', async () => {
  const server = createZoneServer();
  server.status = 500;
  await launchApp(server);

  server.status = 200;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceClock();

  expect(screen.getByLabelText('Airspace map of Luxembourg')).toBeOnTheScreen();
});

test('reconnecting syncs at once', async () => {
  const server = createZoneServer();
  const { device } = await launchApp({ ...server, deviceState: { position: INSIDE_ZONE } });
  act(() => device.setState({ isOnline: false }));
  server.delta = { ...server.delta, cursor: 'second', reset: false, zones: [buildZone()] };

  act(() => device.setState({ isOnline: true }));
  await advanceClock();

  expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
});

test('marks sample data', async () => {
  const server = createZoneServer();
  server.country.isSampleData = true;

  await launchApp(server);

  expect(screen.getByText('Sample data')).toBeOnTheScreen();
});
