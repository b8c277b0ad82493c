import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
  email: string;
}

interface SessionState {
  /** Null for a guest. An expired session stays, so that its user's screens and forms do too. */
  session: Session | null;
  isExpired: boolean;
  /** Increments whenever the sign-in screen must open. */
  signInRequestCount: number;
  /** Increments whenever a user leaves, which closes that user's screens. */
  signOutCount: number;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  isExpired: false,
  signInRequestCount: 0,
  signOutCount: 0,
}));

export function setSession(session: Session): void {
  useSessionStore.setState({ session, isExpired: false });
}

export function clearSession(): void {
  useSessionStore.setState(({ signOutCount }) => ({
    session: null,
    isExpired: false,
    signOutCount: signOutCount + 1,
  }));
}

export function expireSession(): void {
  const { session, signInRequestCount } = useSessionStore.getState();
  if (session === null) return;
  useSessionStore.setState({ isExpired: true, signInRequestCount: signInRequestCount + 1 });
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}
