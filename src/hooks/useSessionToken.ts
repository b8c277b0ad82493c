import { useSessionStore } from '../store/sessionStore';

/** Null for a guest and for an expired session. */
export function useSessionToken(): string | null {
  return useSessionStore(({ session, isExpired }) =>
    session && !isExpired ? session.token : null,
  );
}
