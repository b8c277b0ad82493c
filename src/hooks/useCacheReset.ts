import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { discardAirspace } from '../services/airspace/airspaceSync';
import { useServices } from './useServices';

/**
 * Discards the data that the server can send again. The session, the outbox, the recorded flights
 * and the acknowledged landing orders are kept.
 */
export function useCacheResetMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();

  return useMutation({
    mutationFn: async () => {
      discardAirspace(services);
      void services.queryClient.resetQueries();
    },
  });
}
