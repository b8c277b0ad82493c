import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { clearAirspaceData } from '../store/airspaceStore';
import { AIRSPACE_SYNC_KEY } from './airspaceQueries';
import { useServices } from './useServices';

async function resetCaches(queryClient: QueryClient): Promise<void> {
  // A running sync would restore the zones to which it applies its delta.
  const syncQuery = queryClient.getQueryCache().find({ queryKey: AIRSPACE_SYNC_KEY });
  await syncQuery?.promise?.catch(() => undefined);
  clearAirspaceData();
  void queryClient.resetQueries();
}

/**
 * Discards the data that the server can send again. The session, the outbox, the recorded flights
 * and the acknowledged landing orders are kept.
 */
export function useCacheResetMutation(): UseMutationResult<void, Error, void> {
  const { queryClient } = useServices();

  return useMutation({ mutationFn: () => resetCaches(queryClient) });
}
