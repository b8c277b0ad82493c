import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildDrone,
  buildUnregisteredAccount,
} from '../../../dev/fakes/accountFactory';
import { buildFlightLog } from '../../../dev/fakes/flightLogFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

const ACCOUNT = buildAccount();

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openLogbook(records: Parameters<typeof createStubApi>[0]) {
  const api = createStubApi(records);
  const { adapters } = await launchSignedIn(api);
  await openTab('Logbook');
  return { api, fileStore: adapters.fileStore };
}

test('the total of a month includes the pages that are not loaded', async () => {
  await openLogbook({ flightLogs: Array.from({ length: 60 }, () => buildFlightLog()) });

  expect(screen.getByText('41:00 · 60 flights')).toBeOnTheScreen();
});

test.each([
  ['another pilot', 'other-pilot', 1],
  ['the signed-in user', ACCOUNT.pilot!.id, 0],
])(
  'a flight by %s names its pilot only if that is someone else',
  async (_, pilotId, expectedCount) => {
    await openLogbook({ account: ACCOUNT, flightLogs: [buildFlightLog({ pilotId })] });

    expect(screen.queryAllByText('Sample Pilot')).toHaveLength(expectedCount);
  },
);

test('the drone filter applies to the totals', async () => {
  const drone = buildDrone({ name: 'Mini' });
  await openLogbook({
    drones: [buildDrone(), drone],
    flightLogs: [buildFlightLog(), buildFlightLog({ droneId: drone.id })],
  });
  await pressButton('All drones');

  fireEvent.press(screen.getByRole('radio', { name: /Mini/ }));
  await advanceClock();

  expect(screen.getByText('0:41 · 1 flight')).toBeOnTheScreen();
});

test('a filter without matches can be cleared', async () => {
  await openLogbook({ flightLogs: [buildFlightLog()] });
  await pressButton('Incidents');

  await pressButton('Show all flights');

  expect(screen.getByText('Facade survey')).toBeOnTheScreen();
});

test('a log opens with its deviations after an offline restart', async () => {
  const { api, fileStore } = await openLogbook({
    flightLogs: [buildFlightLog({ deviations: ['abovePlannedHeight'] })],
  });
  await launchSignedIn(api, { fileStore, deviceState: { isOnline: false } });
  await openTab('Logbook');

  await pressButton(/Facade survey/);

  expect(screen.getByText('Flew higher than planned')).toBeOnTheScreen();
});

test('a user without an operator is asked to register', async () => {
  await openLogbook({ account: buildUnregisteredAccount() });

  expect(screen.getByText('Register to keep a logbook')).toBeOnTheScreen();
});

test('the profile shows the total hours', async () => {
  await openLogbook({ flightLogs: [buildFlightLog(), buildFlightLog()] });

  await openTab('Profile');

  expect(screen.getByText('1:22')).toBeOnTheScreen();
});

test('a logbook that was never opened shows its logs and chart offline', async () => {
  const api = createStubApi({ flightLogs: [buildFlightLog()] });
  const { fileStore } = (await launchSignedIn(api)).adapters;
  await advanceClock();
  await launchSignedIn(api, { fileStore, deviceState: { isOnline: false } });

  await openTab('Logbook');

  expect(screen.getByText('Facade survey')).toBeOnTheScreen();
  expect(screen.getByText('Last 12 months')).toBeOnTheScreen();
});
