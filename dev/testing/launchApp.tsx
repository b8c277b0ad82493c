import { act, cleanupAsync, render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { i18n } from '../../src/i18n';
import { DEFAULT_LANGUAGE } from '../../src/i18n/languages';
import { SESSION_SECRET_KEY } from '../../src/services/session';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createMemorySecureStore } from '../fakes/memorySecureStore';
import { STUB_TOKEN } from '../stub-api/routes/auth';
import type { StubApi } from '../stub-api/stubApi';
import { convertToSession } from './testLogins';
import { resetStores } from './zustandMock';

type LaunchOptions = NonNullable<Parameters<typeof createFakeAdapters>[0]>;
type Fakes = ReturnType<typeof createFakeAdapters>;

/** Saturday 9 January 2027, 14:32 in the tests' time zone. */
export const TEST_NOW = new Date('2027-01-09T13:32:00Z');

const SETTLE_DURATION_MS = 100;

/** Requires Jest's fake timers. */
export async function advanceClock(durationMs = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A cold start of the whole app on fake adapters, up to the end of its first sync. */
export async function launchApp(options: LaunchOptions): Promise<Fakes> {
  await cleanupAsync();
  resetStores();
  await i18n.changeLanguage(DEFAULT_LANGUAGE);

  const fakes = createFakeAdapters(options);
  render(<App adapters={fakes.adapters} apiBaseUrl="https://api.example.org" />);
  // The first pass loads the saved data and mounts the screens; the second runs their requests.
  await advanceClock();
  await advanceClock();
  return fakes;
}

/** A cold start with a stored session for `stubApi.records.account`. */
export async function launchSignedIn(
  stubApi: StubApi,
  { secureStore = createMemorySecureStore(), ...options }: LaunchOptions = {},
): Promise<Fakes> {
  const session = convertToSession({ token: STUB_TOKEN, account: stubApi.records.account });
  await secureStore.writeSecret(SESSION_SECRET_KEY, JSON.stringify(session));
  return launchApp({ fetch: stubApi.fetch, secureStore, ...options });
}
