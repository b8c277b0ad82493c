import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchApp, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import { SESSION_SECRET_KEY } from '../../services/session';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openSettings() {
  await openTab('Profile');
  await pressButton('Settings');
}

async function selectGerman() {
  await openSettings();
  await pressButton(/Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await advanceClock();
}

async function signOut() {
  await openSettings();
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
}

test('a guest keeps the chosen language after a restart', async () => {
  const { fetch } = createStubApi();
  const { adapters } = await launchApp({ fetch });
  await selectGerman();

  await launchApp({ fetch, fileStore: adapters.fileStore });

  expect(screen.getByRole('tab', { name: 'Karte' })).toBeOnTheScreen();
});

test('a language chosen offline reaches the server after reconnecting', async () => {
  const api = createStubApi();
  const { device } = await launchSignedIn(api);
  act(() => device.setState({ isOnline: false }));
  await selectGerman();

  act(() => device.setState({ isOnline: true }));
  await advanceClock();

  expect(api.records.account.user.language).toBe('de');
});

test('a failed language update is retried after the next account refetch', async () => {
  const api = createStubApi();
  api.failNextRequest('PATCH', '/account', { status: 503, code: 'databaseUnavailable' });
  await launchSignedIn(api);
  await selectGerman();

  await pressButton('Zurück');

  expect(api.records.account.user.language).toBe('de');
});

test('a denied location permission leads to the system settings', async () => {
  const { adapters } = await launchSignedIn(createStubApi(), {
    deviceState: { locationPermission: 'denied' },
  });
  const openAppSettings = jest.spyOn(adapters.system, 'openAppSettings');
  await openSettings();

  await pressButton('Location');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('signing out ends the server session', async () => {
  const api = createStubApi();
  await launchSignedIn(api);

  await signOut();

  expect(api.requests).toContainEqual(
    expect.objectContaining({ method: 'DELETE', path: '/auth/session' }),
  );
});

test('signing out offline deletes the stored token', async () => {
  const { adapters, device } = await launchSignedIn(createStubApi());
  act(() => device.setState({ isOnline: false }));

  await signOut();

  expect(await adapters.secureStore.readSecret(SESSION_SECRET_KEY)).toBeNull();
  expect(screen.getByText('You’re a guest')).toBeOnTheScreen();
});
