import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDrone } from '../../../dev/fakes/accountFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';

const DRONE = buildDrone({ name: 'Survey One', classMark: 'C2', massG: 1050 });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openDroneForm() {
  const stubApi = createStubApi({ drones: [DRONE] });
  const { device } = await launchSignedIn(stubApi);
  await openTab('Profile');
  await pressButton('Drones');
  await pressButton(/Survey One/);
  return { stubApi, device };
}

test('a mass in kilograms is saved in grams', async () => {
  const { stubApi } = await openDroneForm();

  await fillField('Take-off mass', '0,9 kg');
  await pressButton('Save');

  expect(stubApi.records.drones).toMatchObject([{ id: DRONE.id, massG: 900 }]);
});

test('an ambiguous mass is refused with its cause', async () => {
  const { stubApi } = await openDroneForm();

  await fillField('Take-off mass', '1.250');
  await pressButton('Save');

  expect(screen.getByText(/could mean thousands or decimals/)).toBeOnTheScreen();
  expect(stubApi.records.drones).toEqual([DRONE]);
});

test('a mass that contradicts the class mark shows a warning and the stricter result', async () => {
  await openDroneForm();

  await fillField('Take-off mass', '4 kg');

  expect(screen.getByText('Too heavy for class C2')).toBeOnTheScreen();
  expect(screen.getByText('Open category A3')).toBeOnTheScreen();
});

test('the warning for a heavy C1 drone names the impact energy exception', async () => {
  await openDroneForm();
  await pressButton(/^Class mark/);

  fireEvent.press(screen.getByRole('radio', { name: /^C1/ }));
  await advanceClock();

  expect(screen.getByText(/unless its impact energy/)).toBeOnTheScreen();
});

test('a mass that contradicts the class mark can be saved', async () => {
  const { stubApi } = await openDroneForm();

  await fillField('Take-off mass', '4 kg');
  await pressButton('Save');

  expect(stubApi.records.drones).toMatchObject([{ classMark: 'C2', massG: 4000 }]);
});

test('Retry saves the input of a failed save', async () => {
  const { stubApi } = await openDroneForm();
  stubApi.failNextRequest('PUT', '/drones/{id}', 'network');
  await fillField('Name', 'Survey Two');
  await pressButton('Save');

  await pressButton('Retry');

  expect(stubApi.records.drones).toMatchObject([{ name: 'Survey Two' }]);
});

test('a refetch updates only the fields that were not edited', async () => {
  const { stubApi, device } = await openDroneForm();
  act(() => device.setState({ isOnline: false }));
  await fillField('Name', 'Survey Two');
  stubApi.records.drones = [{ ...DRONE, model: 'Mavic 3 Thermal' }];

  act(() => device.setState({ isOnline: true }));
  await advanceClock();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Survey Two');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Mavic 3 Thermal');
});

test('closing an edited form asks first', async () => {
  await openDroneForm();
  await fillField('Name', 'Survey Two');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('archiving names its consequences before it changes anything', async () => {
  const { stubApi } = await openDroneForm();

  await pressButton('Archive drone');

  expect(screen.getByText(/plans that haven’t started are cancelled/)).toBeOnTheScreen();
  expect(stubApi.records.drones).toEqual([DRONE]);
});

test('a remote ID is saved', async () => {
  const { stubApi } = await openDroneForm();

  await fillField('Remote ID (optional)', 'SAMPLE0RID01');
  await pressButton('Save');

  expect(stubApi.records.drones).toMatchObject([{ remoteId: 'SAMPLE0RID01' }]);
});
