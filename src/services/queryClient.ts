import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { expireSession, useSessionStore } from '../store/sessionStore';
import { hasErrorCode } from './api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data on the device until sign-out. */
    queryMeta: { isPersisted?: boolean };
  }
}

function handleMutationError(error: Error): void {
  if (hasErrorCode(error, 'unauthenticated')) expireSession();
}

/** A background refetch must not reopen a sign-in screen that the user has dismissed. */
function handleQueryError(error: Error): void {
  if (!useSessionStore.getState().isExpired) handleMutationError(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    mutationCache: new MutationCache({ onError: handleMutationError }),
    defaultOptions: {
      // The default network mode pauses a request while offline and sends it later.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
