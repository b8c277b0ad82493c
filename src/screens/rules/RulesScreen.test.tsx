import { fireEvent, screen } from '@testing-library/react-native';

import { buildDrone } from '../../../dev/fakes/accountFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { launchApp, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import { createZoneServer } from '../../../dev/testing/zoneServer';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openRules() {
  await openTab('Profile');
  await pressButton(/^Rules/);
}

test('a guest selects a class', async () => {
  await launchApp(createZoneServer());
  await openRules();

  await pressButton('C2');

  expect(screen.getByRole('heading', { name: 'Open category A2' })).toBeOnTheScreen();
  expect(screen.getByText(/at least 30 m/)).toBeOnTheScreen();
  expect(screen.getByText('A2 certificate')).toBeOnTheScreen();
});

test('a pilot selects one of their drones', async () => {
  const drones = [buildDrone(), buildDrone({ name: 'Pocket', classMark: 'C0', massG: 249 })];
  await launchSignedIn(createStubApi({ drones }));
  await openRules();

  await pressButton(/Your drone/);
  fireEvent.press(screen.getByRole('radio', { name: /Pocket/ }));

  expect(screen.getByText('No certificate needed')).toBeOnTheScreen();
});

test('shows the cached rules and drone after an offline start', async () => {
  const stubApi = createStubApi({ drones: [buildDrone()] });
  const { adapters } = await launchSignedIn(stubApi);
  await openRules();
  await pressButton('Back');

  await launchSignedIn(stubApi, {
    fileStore: adapters.fileStore,
    deviceState: { isOnline: false },
  });
  await openRules();

  expect(screen.getByText('A2 certificate')).toBeOnTheScreen();
  expect(screen.getByText('Keep the drone in sight.')).toBeOnTheScreen();
});

test('shows the class rules offline with an empty cache', async () => {
  await launchSignedIn(createStubApi(), { deviceState: { isOnline: false } });

  await openRules();

  expect(screen.getByRole('button', { name: 'C1' })).toBeOnTheScreen();
  expect(screen.getByText(/aren’t on this phone yet/)).toBeOnTheScreen();
});
