import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import { launchApp, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import { createZoneServer } from '../../../dev/testing/zoneServer';
import { setStartTime } from '../../store/flightStore';
import type { Position } from '../../types/geometry';

const ZONE = buildZone({
  volumes: [buildVolume({ lowerM: 47.6 })],
  validTo: '2027-01-09T20:00:00Z',
});

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openCheck(position: Position = [6.13, 49.61], zone = ZONE) {
  const { map } = await launchApp(createZoneServer([zone]));
  act(() => map.getProps().onLongPress(position));
}

function getHourStrip() {
  return screen.getByLabelText('Take-off hour');
}

test('the height chip applies a height between two slider steps', async () => {
  await openCheck();

  await pressButton('Allowed up to 47 m');

  expect(screen.getByRole('heading', { name: 'Allowed' })).toBeOnTheScreen();
  expect(screen.getByText('47 m')).toBeOnTheScreen();
});

test('the start chip keeps the duration', async () => {
  await openCheck();

  await pressButton('Allowed from 21:00');

  expect(screen.getByRole('heading', { name: 'Allowed' })).toBeOnTheScreen();
  expect(screen.getByText('Today 21:00–22:00')).toBeOnTheScreen();
});

test.each([
  ['increment', '21:00, Allowed'],
  ['decrement', '19:00, Prohibited'],
])('the %s action moves the hour strip from 20:00 to "%s"', async (actionName, text) => {
  await openCheck();
  act(() => setStartTime(Date.parse('2027-01-09T19:00:00Z')));

  fireEvent(getHourStrip(), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(getHourStrip()).toHaveAccessibilityValue({ text });
});

test('the hour strip gives the verdict of a Prohibited start late in an Allowed hour', async () => {
  await openCheck([6.13, 49.61], { ...ZONE, validFrom: '2027-01-09T17:00:00Z' });

  act(() => setStartTime(Date.parse('2027-01-09T16:30:00Z')));

  expect(getHourStrip()).toHaveAccessibilityValue({ text: '17:30, Prohibited' });
});

test('the unrestricted period counts from the selected start', async () => {
  await openCheck();

  await pressButton('Allowed from 21:00');

  expect(screen.getByText('No restriction published for 7 days from take-off')).toBeOnTheScreen();
});

test('shows no hour strip without a verdict', async () => {
  await openCheck([2.35, 48.85]);

  expect(screen.queryByLabelText('Take-off hour')).toBeNull();
});

test('a flight in daylight shows the sun times without the darkness note', async () => {
  await openCheck();

  expect(screen.getByText(/Sunset 16:5\d/)).toBeOnTheScreen();
  expect(screen.queryByText(/runs into darkness/)).toBeNull();
});

test('a flight across sunset shows the darkness note', async () => {
  await openCheck();

  act(() => setStartTime(Date.parse('2027-01-09T15:00:00Z')));

  expect(screen.getByText(/runs into darkness/)).toBeOnTheScreen();
});

test('the general rules link to the Rules screen', async () => {
  await openCheck();

  await pressButton('All rules');

  expect(screen.getByText('Distance from people')).toBeOnTheScreen();
});
