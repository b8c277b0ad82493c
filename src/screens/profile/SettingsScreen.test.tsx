import { act, fireEvent, screen } from '@testing-library/react-native';

import { STUB_TOKEN } from '../../../dev/stub-api/routes/auth';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchApp, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import { convertToSession } from '../../../dev/testing/testLogins';
import { SESSION_SECRET_KEY } from '../../services/session';
import { STORED_FORMATS } from '../../services/storage/storedFormats';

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

describe('after an offline sign-out', () => {
  async function signOutOffline() {
    const api = createStubApi();
    const { adapters, device } = await launchSignedIn(api);
    act(() => device.setState({ isOnline: false }));
    await signOut();
    const countSignOuts = () => api.requests.filter(({ path }) => path === '/auth/session').length;
    return { api, countSignOuts, device, secureStore: adapters.secureStore };
  }

  test('reconnecting ends the server session and deletes its token', async () => {
    const { countSignOuts, device, secureStore } = await signOutOffline();

    act(() => device.setState({ isOnline: true }));
    await advanceClock();

    expect(countSignOuts()).toBe(1);
    expect(await secureStore.readSecret(STORED_FORMATS.pendingSignOuts.name)).toBeNull();
  });

  test('a failed request is repeated until it succeeds', async () => {
    const { api, countSignOuts, device } = await signOutOffline();
    api.failNextRequest('DELETE', '/auth/session', 'network');

    act(() => device.setState({ isOnline: true }));
    await advanceClock(61_000);

    expect(countSignOuts()).toBe(2);
  });

  test('a launch with a newer session ends the old one', async () => {
    const { api, secureStore } = await signOutOffline();
    const session = convertToSession({ token: 'newer-token', account: api.records.account });
    await secureStore.writeSecret(SESSION_SECRET_KEY, JSON.stringify(session));
    const fetch = jest.fn(api.fetch);

    await launchApp({ fetch, secureStore });

    const request = fetch.mock.calls.flat().find(({ method }) => method === 'DELETE');
    expect(request?.headers.get('Authorization')).toBe(`Bearer ${STUB_TOKEN}`);
  });
});

test('signing out offline deletes the stored session', async () => {
  const { adapters, device } = await launchSignedIn(createStubApi());
  act(() => device.setState({ isOnline: false }));

  await signOut();

  expect(await adapters.secureStore.readSecret(SESSION_SECRET_KEY)).toBeNull();
  expect(screen.getByText('You’re a guest')).toBeOnTheScreen();
});
