import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeMap } from '../../../dev/fakes/fakeMap';
import { buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import { launchApp, TEST_NOW } from '../../../dev/testing/launchApp';
import { createZoneServer } from '../../../dev/testing/zoneServer';
import { HEIGHT_STEPS_M } from '../../domain/flight/heightSteps';
import { RADIUS_STEPS_M } from '../../domain/flight/radiusSteps';
import type { Zone } from '../../types/api';
import type { Position } from '../../types/geometry';

const INSIDE_ZONE: Position = [6.13, 49.61];
const WEST_OF_ZONE_700_M: Position = [6.11, 49.61];
const STEP_INDEX_50_M = HEIGHT_STEPS_M.indexOf(50);
const STEP_INDEX_1_KM = RADIUS_STEPS_M.indexOf(1000);

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openCheck(zones: Zone[], position: Position) {
  const fakes = await launchApp(createZoneServer(zones));
  act(() => fakes.map.getProps().onLongPress(position));
  return fakes;
}

function drawPolygon(map: FakeMap, vertices: Position[]) {
  fireEvent.press(screen.getByRole('button', { name: 'Draw an area' }));
  act(() => vertices.forEach((vertex) => map.getProps().onPress(vertex)));
}

function pickTime(fieldName: RegExp, time: string) {
  fireEvent.press(screen.getByRole('button', { name: /When/ }));
  fireEvent.press(screen.getByRole('button', { name: fieldName }));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(time));
}

test('a long press gives the verdict and the zones that cause it', async () => {
  await openCheck([buildZone({ name: 'Prison', restriction: 'prohibited' })], INSIDE_ZONE);

  expect(screen.getByRole('heading', { name: 'Prohibited' })).toBeOnTheScreen();
  expect(screen.getByText('Prison')).toBeOnTheScreen();
});

test('a prohibited flight cannot be planned', async () => {
  await openCheck([buildZone({ restriction: 'prohibited' })], INSIDE_ZONE);

  expect(screen.getByRole('button', { name: 'Plan this flight' })).toBeDisabled();
});

test('shows the ATS flag of a zone that counts', async () => {
  await openCheck([buildZone({ atsCoordination: true })], INSIDE_ZONE);

  expect(screen.getByText('ATS coordination required')).toBeOnTheScreen();
});

test.each([
  ['prohibited', 'No-fly zone'],
  ['approvalRequired', 'No ATS coordination'],
] as const)(
  'restriction=%s without the ATS flag has the badge "%s"',
  async (restriction, expectedLabel) => {
    await openCheck([buildZone({ restriction, atsCoordination: false })], INSIDE_ZONE);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

test('shows the general rules under an Allowed verdict', async () => {
  await openCheck([], INSIDE_ZONE);

  expect(screen.getByText('Keep the drone in sight.')).toBeOnTheScreen();
});

test('the window defaults to the next hour', async () => {
  await openCheck([], INSIDE_ZONE);

  expect(screen.getByText('Today 14:32–15:32')).toBeOnTheScreen();
});

test('gives no verdict outside the coverage', async () => {
  await openCheck([], [2.35, 48.85]);

  expect(screen.getByRole('heading', { name: 'Can’t check here' })).toBeOnTheScreen();
});

test('the verdict follows the height slider', async () => {
  await openCheck([buildZone({ volumes: [buildVolume({ lowerM: 50 })] })], INSIDE_ZONE);

  fireEvent(screen.getByLabelText('Max height'), 'valueChange', STEP_INDEX_50_M);

  expect(screen.getByRole('heading', { name: 'Allowed' })).toBeOnTheScreen();
});

test('the verdict follows the radius slider', async () => {
  await openCheck([buildZone()], WEST_OF_ZONE_700_M);

  fireEvent(screen.getByLabelText('Radius'), 'valueChange', STEP_INDEX_1_KM);

  expect(screen.getByText('1 km')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Prohibited' })).toBeOnTheScreen();
});

test('plays one haptic for each change of verdict', async () => {
  const { device } = await openCheck(
    [buildZone({ volumes: [buildVolume({ lowerM: 50 })] })],
    INSIDE_ZONE,
  );

  fireEvent(screen.getByLabelText('Max height'), 'valueChange', STEP_INDEX_50_M + 1);
  fireEvent(screen.getByLabelText('Max height'), 'valueChange', STEP_INDEX_50_M);
  fireEvent(screen.getByLabelText('Max height'), 'valueChange', STEP_INDEX_50_M - 1);

  expect(device.getEvents()).toEqual([
    { type: 'haptic', feedback: 'error' },
    { type: 'haptic', feedback: 'success' },
  ]);
});

test('a later start meets a zone that begins later', async () => {
  await openCheck([buildZone({ validFrom: '2027-01-12T00:00:00Z' })], INSIDE_ZONE);

  pickTime(/Start/, '2027-01-12T10:00:00Z');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByRole('heading', { name: 'Prohibited' })).toBeOnTheScreen();
});

test('an end before the start is refused with its cause', async () => {
  await openCheck([], INSIDE_ZONE);

  pickTime(/End/, '2027-01-09T12:00:00Z');

  expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
});

test('a hidden layer does not change the verdict', async () => {
  const { map } = await launchApp(createZoneServer([buildZone({ restriction: 'prohibited' })]));
  fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Prohibited' }));

  act(() => map.getProps().onLongPress(INSIDE_ZONE));

  expect(screen.getByRole('heading', { name: 'Prohibited' })).toBeOnTheScreen();
});

test('the centre button checks the position of the user', async () => {
  await launchApp({ ...createZoneServer([buildZone()]), deviceState: { position: INSIDE_ZONE } });

  fireEvent.press(screen.getByRole('button', { name: 'Quick check' }));

  expect(screen.getByRole('heading', { name: 'Prohibited' })).toBeOnTheScreen();
});

test('a polygon gets its verdict with the third vertex', async () => {
  const { map } = await launchApp(createZoneServer([buildZone()]));

  drawPolygon(map, [[6.1, 49.6], [6.1, 49.62], INSIDE_ZONE]);

  expect(screen.getByRole('heading', { name: 'Prohibited' })).toBeOnTheScreen();
});

test('a self-crossing polygon gets an explanation instead of a verdict', async () => {
  const { map } = await launchApp(createZoneServer());

  drawPolygon(map, [
    [6.1, 49.6],
    [6.11, 49.61],
    [6.11, 49.6],
    [6.1, 49.61],
  ]);

  expect(screen.getByRole('heading', { name: 'The edges cross' })).toBeOnTheScreen();
});

test('the back button returns from a zone to its check', async () => {
  const { device } = await openCheck([buildZone({ name: 'Prison' })], INSIDE_ZONE);
  fireEvent.press(screen.getByText('Prison'));

  act(() => void device.pressBackButton());

  expect(screen.getByRole('heading', { name: '1 zone applies' })).toBeOnTheScreen();
});
