import { setAcknowledgedOrderIds } from '../store/landingOrderStore';
import { setPlanDefaults } from '../store/planDefaultsStore';
import { setPrefersPilotMode } from '../store/preferencesStore';
import { clearSession, type Session, setSession, useSessionStore } from '../store/sessionStore';
import type { Services } from './services';
import { readSecretValue } from './storage/readSecretValue';
import { STORED_FORMATS } from './storage/storedFormats';

export const SESSION_SECRET_KEY = STORED_FORMATS.session.name;

async function selectUser(
  { outbox, recordedFlights }: Services,
  userId: string | null,
): Promise<void> {
  await Promise.all([outbox.selectUser(userId), recordedFlights.selectUser(userId)]);
}

/** Starts as a guest if the secure store is unreadable. */
export async function restoreSession(services: Services): Promise<void> {
  const { secureStore } = services;
  const session = await readSecretValue(secureStore, STORED_FORMATS.session).catch(() => null);
  if (session === null) return;
  setSession(session);
  await selectUser(services, session.userId);
}

async function removeSession(services: Services): Promise<void> {
  await services.secureStore.deleteSecret(SESSION_SECRET_KEY);
  await selectUser(services, null);
  clearSession();
  setPrefersPilotMode(false);
  setPlanDefaults({ droneId: null, pilotId: null });
  setAcknowledgedOrderIds([]);
  services.queryClient.removeQueries();
  services.sharing.deleteExportFiles();
}

/** Removes the session and everything that its user has on this device, unsent items included. */
export async function endSession(services: Services): Promise<void> {
  await services.outbox.clearItems();
  await services.recordedFlights.clearItems();
  await removeSession(services);
}

export async function startSession(services: Services, session: Session): Promise<void> {
  const previousSession = useSessionStore.getState().session;
  // The previous user has had no warning, so that user's lists stay on disk for a later sign-in.
  if (previousSession && previousSession.userId !== session.userId) await removeSession(services);
  await services.secureStore.writeSecret(SESSION_SECRET_KEY, JSON.stringify(session));
  await selectUser(services, session.userId);
  setSession(session);
}
