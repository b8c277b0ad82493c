import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import type { LiveFlight } from '../types/api';
import { fetchFlights, LIVE_REFETCH_INTERVAL_MS, refreshFlightQueries } from './liveFlightQueries';
import { QUEUE_KEY } from './planReviewQueries';
import { useServices } from './useServices';

const CLEARANCE_QUEUE_KEY = [...QUEUE_KEY, 'clearances'];

export type ClearanceDecision = { clearanceId: string } & (
  { action: 'grant' } | { action: 'refuse'; reason: string }
);

/** The plans with a pending clearance, oldest request first. */
export function useClearanceQueueQuery(isEnabled: boolean): UseQueryResult<LiveFlight[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: CLEARANCE_QUEUE_KEY,
    queryFn: () => fetchFlights(api, '/queue/clearances'),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    enabled: isEnabled,
  });
}

export function useClearanceDecisionMutation(): UseMutationResult<
  unknown,
  Error,
  ClearanceDecision
> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (decision) => {
      const params = { path: { id: decision.clearanceId } };
      return sendRequest((signal) =>
        decision.action === 'grant'
          ? api.POST('/clearances/{id}/grant', { params, signal })
          : api.POST('/clearances/{id}/refuse', {
              params,
              body: { reason: decision.reason },
              signal,
            }),
      );
    },
    onSuccess: (_, { clearanceId }) =>
      queryClient.setQueryData<LiveFlight[]>(CLEARANCE_QUEUE_KEY, (flights) =>
        flights?.filter(({ clearance }) => clearance?.id !== clearanceId),
      ),
    onSettled: () => refreshFlightQueries(queryClient),
  });
}
