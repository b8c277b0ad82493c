import { screen } from '@testing-library/react-native';

import { buildDrone, buildOrgPilotAccount } from '../../../dev/fakes/accountFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openDrones(...launchArguments: Parameters<typeof launchSignedIn>) {
  const fakes = await launchSignedIn(...launchArguments);
  await openTab('Profile');
  await pressButton('Drones');
  return fakes;
}

test('a card shows the class, the mass and the subcategory', async () => {
  await openDrones(createStubApi({ drones: [buildDrone({ classMark: 'C2', massG: 1050 })] }));

  expect(screen.getByRole('button', { name: /Survey One/ })).toHaveTextContent(
    /C2.*1\.05 kg.*Open A2/,
  );
});

test('an empty list says what to do next', async () => {
  await openDrones(createStubApi());

  expect(screen.getByText(/Add the drone you fly/)).toBeOnTheScreen();
});

test('the list is read-only for an organization pilot', async () => {
  const drones = [buildDrone({ availableActions: [] })];

  await openDrones(createStubApi({ account: buildOrgPilotAccount(), drones }));

  expect(screen.getByText('Survey One')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Survey One|Add a drone/ })).toBeNull();
});

test('Retry loads the list after a failure', async () => {
  const stubApi = createStubApi({ drones: [buildDrone()] });
  // The list is requested at launch and again when its screen opens.
  stubApi.failNextRequest('GET', '/drones', 'network');
  stubApi.failNextRequest('GET', '/drones', 'network');
  await openDrones(stubApi);

  await pressButton('Retry');

  expect(screen.getByText('Survey One')).toBeOnTheScreen();
});

test('the list opens offline after a restart', async () => {
  const stubApi = createStubApi({ drones: [buildDrone()] });
  const { adapters } = await openDrones(stubApi);
  await pressButton('Back');

  await openDrones(stubApi, { fileStore: adapters.fileStore, deviceState: { isOnline: false } });

  expect(screen.getByText('Survey One')).toBeOnTheScreen();
});

test('a restored drone is in service even when the refetch fails', async () => {
  const stubApi = createStubApi({ drones: [buildDrone({ archived: true })] });
  await openDrones(stubApi);
  stubApi.failNextRequest('GET', '/drones', 'network');

  await pressButton('Restore Survey One');

  expect(screen.getByText('In service · 1')).toBeOnTheScreen();
});

test('a failed restore is reported', async () => {
  const stubApi = createStubApi({ drones: [buildDrone({ archived: true })] });
  await openDrones(stubApi);
  stubApi.failNextRequest('POST', '/drones/{id}/restore', 'network');

  await pressButton('Restore Survey One');

  expect(screen.getByText('Couldn’t restore the drone')).toBeOnTheScreen();
});
