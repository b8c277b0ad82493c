import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { deviceAdapters } from '../../src/platform/device/deviceAdapters';
import { SESSION_SECRET_KEY } from '../../src/services/session';
import type { FakePush } from '../fakes/fakePush';
import { createScriptedPush, SCRIPTED_KINDS } from '../fakes/scriptedPushes';
import { createTestSession, fetchTestLogins } from '../testing/testLogins';

async function restartSignedIn(apiBaseUrl: string, email: string): Promise<void> {
  const session = await createTestSession(apiBaseUrl, email);
  await deviceAdapters.secureStore.writeSecret(SESSION_SECRET_KEY, JSON.stringify(session));
  await reloadAppAsync();
}

/** Adds one entry for each test login and each scripted push to the development menu. */
export async function registerDevelopmentMenu(apiBaseUrl: string, push: FakePush): Promise<void> {
  const logins = await fetchTestLogins(apiBaseUrl);
  await registerDevMenuItems([
    ...logins.map(({ label, email }) => ({
      name: `Sign in: ${label}`,
      callback: () => void restartSignedIn(apiBaseUrl, email).catch(console.error),
      shouldCollapse: true,
    })),
    ...SCRIPTED_KINDS.map((kind) => ({
      name: `Push: ${kind}`,
      callback: () =>
        void createScriptedPush(kind, deviceAdapters, apiBaseUrl).then(
          push.emitReceive,
          console.error,
        ),
      shouldCollapse: true,
    })),
  ]);
}
