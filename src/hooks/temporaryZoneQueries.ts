import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import { refreshQueries } from '../services/live/refreshQueries';
import { AIRSPACE_SYNC_KEY } from '../services/queryKeys';
import type {
  TemporaryZone,
  TemporaryZoneImpact,
  TemporaryZonePage,
  TemporaryZoneRequest,
} from '../types/api';
import { LIVE_REFETCH_INTERVAL_MS, refreshFlightQueries } from './liveFlightQueries';
import { fetchAllPages } from './pagination';
import { QUEUE_KEY } from './planReviewQueries';
import { useRecordId } from './useRecordId';
import { useServices } from './useServices';

function refreshZoneQueries(queryClient: QueryClient): void {
  refreshFlightQueries(queryClient);
  void refreshQueries(queryClient, AIRSPACE_SYNC_KEY);
}

/** The temporary zones that have not ended. */
export function useTemporaryZonesQuery(isEnabled: boolean): UseQueryResult<TemporaryZone[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: [...QUEUE_KEY, 'temporaryZones'],
    queryFn: () =>
      fetchAllPages(
        (cursor) =>
          // openapi-fetch widens the tuple type of a position to number[].
          sendRequest((signal) =>
            api.GET('/temporary-zones', { params: { query: { cursor } }, signal }),
          ) as Promise<TemporaryZonePage>,
      ),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    enabled: isEnabled,
  });
}

export function useZoneImpactQuery(
  body: TemporaryZoneRequest,
): UseQueryResult<TemporaryZoneImpact> {
  const { api } = useServices();

  return useQuery({
    queryKey: [...QUEUE_KEY, 'zoneImpact', body],
    queryFn: () => sendRequest((signal) => api.POST('/temporary-zones/impact', { body, signal })),
    // A reopened confirmation must not show the counts of an earlier one.
    gcTime: 0,
  });
}

/** Every attempt of one mounted component sends the same zone id. */
export function usePublishZoneMutation(): UseMutationResult<unknown, Error, TemporaryZoneRequest> {
  const { api, queryClient } = useServices();
  const params = { path: { id: useRecordId() } };

  return useMutation({
    mutationFn: (body) =>
      sendRequest((signal) => api.PUT('/temporary-zones/{id}', { params, body, signal })),
    onSuccess: () => refreshZoneQueries(queryClient),
  });
}

export function useEndZoneMutation(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (zoneId) =>
      sendRequest((signal) =>
        api.POST('/temporary-zones/{id}/end', { params: { path: { id: zoneId } }, signal }),
      ),
    onSettled: () => refreshZoneQueries(queryClient),
  });
}
