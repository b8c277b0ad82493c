import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { deviceAdapters } from '../../src/platform/device/deviceAdapters';
import { SESSION_SECRET_KEY } from '../../src/services/session';
import { createTestSession, fetchTestLogins } from '../testing/testLogins';

async function restartSignedIn(apiBaseUrl: string, email: string): Promise<void> {
  const session = await createTestSession(apiBaseUrl, email);
  await deviceAdapters.secureStore.writeSecret(SESSION_SECRET_KEY, JSON.stringify(session));
  await reloadAppAsync();
}

/** Adds one entry for each test login to the development menu. */
export async function registerTestLoginMenu(apiBaseUrl: string): Promise<void> {
  const logins = await fetchTestLogins(apiBaseUrl);
  await registerDevMenuItems(
    logins.map(({ label, email }) => ({
      name: `Sign in: ${label}`,
      callback: () => void restartSignedIn(apiBaseUrl, email).catch(console.error),
      shouldCollapse: true,
    })),
  );
}
