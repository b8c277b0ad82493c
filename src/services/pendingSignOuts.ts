/** Sessions that ended on the device without a connection. The server still pushes to them. */
import type { SecureStore } from '../platform/adapters';
import { hasErrorCode } from './api/ApiError';
import { type ApiClient, sendRequest } from './api/client';
import type { Services } from './services';
import { readSecretValue } from './storage/readSecretValue';
import { STORED_FORMATS } from './storage/storedFormats';
import { createTaskQueue } from './storage/taskQueue';

const SIGN_OUT_TIMEOUT_MS = 3_000;

/** Two overlapping updates would read the same tokens, and the second write would undo the first. */
const enqueueUpdate = createTaskQueue();

async function readTokens(secureStore: SecureStore): Promise<string[]> {
  return (await readSecretValue(secureStore, STORED_FORMATS.pendingSignOuts)) ?? [];
}

function updateTokens(
  secureStore: SecureStore,
  update: (tokens: string[]) => string[],
): Promise<void> {
  const { name } = STORED_FORMATS.pendingSignOuts;
  return enqueueUpdate(async () => {
    const tokens = update(await readTokens(secureStore));
    if (tokens.length === 0) return secureStore.deleteSecret(name);
    return secureStore.writeSecret(name, JSON.stringify(tokens));
  });
}

async function deleteSession(api: ApiClient, token: string, timeoutMs?: number): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  try {
    await sendRequest((signal) => api.DELETE('/auth/session', { headers, signal }), timeoutMs);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
  }
}

/** Ends the session of `token` on the server, or stores `token` for `sendPendingSignOuts`. */
export async function sendSignOut({ api, secureStore }: Services, token: string): Promise<void> {
  try {
    await deleteSession(api, token, SIGN_OUT_TIMEOUT_MS);
  } catch {
    await updateTokens(secureStore, (tokens) => [...tokens, token]);
  }
}

/** Rejects while a sign-out remains pending. */
export async function sendPendingSignOuts({ api, secureStore }: Services): Promise<void> {
  for (const token of await readTokens(secureStore)) {
    await deleteSession(api, token);
    await updateTokens(secureStore, (tokens) => tokens.filter((other) => other !== token));
  }
}
