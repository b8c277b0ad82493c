import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildZone } from '../../../dev/fakes/zoneFactory';
import { advanceClock, launchApp, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import { createZoneServer } from '../../../dev/testing/zoneServer';
import { getSurroundingBounds } from '../../store/cameraStore';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('centres on the first fix and stays there when the user moves', async () => {
  const { device, map } = await launchApp({
    ...createZoneServer(),
    deviceState: { position: [6, 49.9] },
  });

  act(() => device.setState({ position: [6.1, 49.8] }));

  expect(map.fitBoundsCalls).toMatchObject([{ bounds: getSurroundingBounds([6, 49.9]) }]);
});

test('stays on the capital when the permission is denied', async () => {
  const server = createZoneServer();

  const { map } = await launchApp({ ...server, deviceState: { locationPermission: 'denied' } });

  expect(map.getProps().initialBounds).toEqual(
    getSurroundingBounds(server.country.capital.position),
  );
  expect(map.fitBoundsCalls).toEqual([]);
});

test('stays on the capital when the user is abroad', async () => {
  const { map } = await launchApp({
    ...createZoneServer(),
    deviceState: { position: [2.35, 48.85] },
  });

  expect(map.fitBoundsCalls).toEqual([]);
});

test.each([
  { cardHeightPx: 80, expectedShiftPx: 0 },
  { cardHeightPx: 130, expectedShiftPx: 38 },
])(
  'a position card of $cardHeightPx px raises the attribution by $expectedShiftPx px',
  async ({ cardHeightPx, expectedShiftPx }) => {
    const { map } = await launchApp({
      ...createZoneServer(),
      deviceState: { locationPermission: 'denied' },
    });
    const initialOffsetPx = map.getProps().attributionOffsetPx;

    fireEvent(screen.getByText('Location is off'), 'layout', {
      nativeEvent: { layout: { height: cardHeightPx } },
    });

    expect(map.getProps().attributionOffsetPx).toBe(initialOffsetPx + expectedShiftPx);
  },
);

test('a denied permission links to Settings', async () => {
  const { device } = await launchApp({
    ...createZoneServer(),
    deviceState: { locationPermission: 'denied' },
  });

  fireEvent.press(screen.getByText('Location is off'));

  expect(device.getEvents()).toEqual([{ type: 'openAppSettings' }]);
});

test('asks for the permission only when the user taps the card', async () => {
  await launchApp({ ...createZoneServer(), deviceState: { locationPermission: 'undetermined' } });

  fireEvent.press(screen.getByText('Can you fly here?'));
  await advanceClock();

  expect(screen.getByText('Allowed where you are')).toBeOnTheScreen();
});

test('names the distance to the nearest zone', async () => {
  await launchApp({ ...createZoneServer([buildZone()]), deviceState: { position: [6.1, 49.61] } });

  expect(screen.getByText('Up to 120 m · nearest zone 1.4 km')).toBeOnTheScreen();
});

test('the card says that it answers for now while the map shows tonight', async () => {
  await launchApp(createZoneServer());

  await pressButton('Time filter: Now');
  await pressButton('Tonight');
  await pressButton('Done');

  expect(screen.getByText('Allowed here now')).toBeOnTheScreen();
});

test('the verdict follows the user into a zone', async () => {
  const { device } = await launchApp(createZoneServer([buildZone({ restriction: 'prohibited' })]));

  act(() => device.setState({ position: [6.13, 49.61] }));

  expect(screen.getByText('Prohibited here')).toBeOnTheScreen();
});

test('a fix that is not renewed within a minute withdraws the verdict', async () => {
  const { adapters } = await launchApp(createZoneServer());
  jest.spyOn(adapters.location, 'watchPosition').mockReturnValue(jest.fn());

  await advanceClock(61_000);

  expect(screen.getByText('Finding you…')).toBeOnTheScreen();
});

test('a lost position withdraws the verdict', async () => {
  const { device } = await launchApp(createZoneServer());

  act(() => device.setState({ position: null }));

  expect(screen.getByText('Can’t find you')).toBeOnTheScreen();
});

test('the position button centres the map on the latest fix', async () => {
  const { device, map } = await launchApp(createZoneServer());
  act(() => device.setState({ position: [6.1, 49.8] }));

  fireEvent.press(screen.getByRole('button', { name: 'Centre on my position' }));

  expect(map.fitBoundsCalls.at(-1)).toMatchObject({ bounds: getSurroundingBounds([6.1, 49.8]) });
});
