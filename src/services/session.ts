import { setPrefersPilotMode } from '../store/preferencesStore';
import { clearSession, type Session, setSession, useSessionStore } from '../store/sessionStore';
import type { Services } from './services';

export const SESSION_SECRET_KEY = 'session-v1';

export async function restoreSession({ secureStore }: Services): Promise<void> {
  const json = await secureStore.readSecret(SESSION_SECRET_KEY);
  if (json !== null) setSession(JSON.parse(json) as Session);
}

/** Removes the session and everything that its user has cached on this device. */
export async function endSession({ queryClient, secureStore }: Services): Promise<void> {
  await secureStore.deleteSecret(SESSION_SECRET_KEY);
  clearSession();
  setPrefersPilotMode(false);
  queryClient.removeQueries();
}

export async function startSession(services: Services, session: Session): Promise<void> {
  const previousSession = useSessionStore.getState().session;
  if (previousSession && previousSession.userId !== session.userId) await endSession(services);
  await services.secureStore.writeSecret(SESSION_SECRET_KEY, JSON.stringify(session));
  setSession(session);
}
