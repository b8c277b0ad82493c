import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, sendRequest } from '../services/api/client';
import { refreshQueries } from '../services/live/refreshQueries';
import { PLANS_KEY } from '../services/queryKeys';
import type { LiveFlight, LiveFlightPage } from '../types/api';
import { fetchAllPages } from './pagination';
import { QUEUE_KEY } from './planReviewQueries';
import { useRecordId } from './useRecordId';
import { recordServerTime } from './useServerClock';
import { useServices } from './useServices';

/** Limits the age of time-critical lists while the socket is down. */
export const LIVE_REFETCH_INTERVAL_MS = 20_000;

export type FlightAction = { flight: LiveFlight } & (
  { type: 'orderLanding' } | { type: 'revoke'; clearanceId: string }
);

export function fetchFlights(
  api: ApiClient,
  path: '/live/flights' | '/queue/clearances',
  filter: { unacknowledgedOnly?: true } = {},
): Promise<LiveFlight[]> {
  return fetchAllPages(async (cursor) => {
    const requestStartMs = Date.now();
    const page = await sendRequest((signal) =>
      api.GET(path, { params: { query: { ...filter, cursor } }, signal }),
    );
    recordServerTime(page.serverTime, requestStartMs);
    // openapi-fetch widens the tuple type of a position to number[].
    return page as LiveFlightPage;
  });
}

export function refreshFlightQueries(queryClient: QueryClient): void {
  void refreshQueries(queryClient, QUEUE_KEY);
  void refreshQueries(queryClient, PLANS_KEY);
}

/** Loads every page, because the map shows all flights. */
export function useLiveFlightsQuery(isEnabled: boolean): UseQueryResult<LiveFlight[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: [...QUEUE_KEY, 'liveFlights'],
    queryFn: () => fetchFlights(api, '/live/flights'),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    enabled: isEnabled,
  });
}

/** The number of flights whose pilot has not acknowledged a landing order. */
export function useUnacknowledgedFlightCount(isEnabled: boolean): number {
  const { api } = useServices();
  const { data: flights } = useQuery({
    queryKey: [...QUEUE_KEY, 'unacknowledgedFlights'],
    queryFn: () => fetchFlights(api, '/live/flights', { unacknowledgedOnly: true }),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    enabled: isEnabled,
  });

  return flights?.length ?? 0;
}

/** Takes the reason. Every attempt of one mounted component sends the same landing order id. */
export function useFlightActionMutation(
  action: FlightAction,
): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  const landingOrderId = useRecordId();

  return useMutation({
    mutationFn: (reason): Promise<unknown> =>
      action.type === 'revoke'
        ? sendRequest((signal) =>
            api.POST('/clearances/{id}/revoke', {
              params: { path: { id: action.clearanceId } },
              body: { reason },
              signal,
            }),
          )
        : sendRequest((signal) =>
            api.POST('/plans/{id}/landing-orders', {
              params: { path: { id: action.flight.id } },
              body: { id: landingOrderId, reason },
              signal,
            }),
          ),
    onSettled: () => refreshFlightQueries(queryClient),
  });
}
