import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { applyZoneDelta } from '../domain/zones/airspaceData';
import { type Freshness, getFreshness } from '../domain/zones/freshness';
import { fetchCountry, fetchZoneDelta } from '../services/airspace/airspaceApi';
import type { Services } from '../services/services';
import { showStorageErrorToast } from '../services/toasts';
import { setAirspaceData, setDownloadedByteCount, useAirspaceStore } from '../store/airspaceStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useIsConnected } from './useDeviceStatus';
import { useServices } from './useServices';

export const AIRSPACE_SYNC_KEY = ['airspaceSync'];

const SYNC_INTERVAL_MS = millisecondsInMinute;

/** Applies the server's changes to the store and the cache, and returns the new cursor. */
async function syncAirspace({ api, airspaceCache, queryClient }: Services): Promise<string> {
  const currentData = useAirspaceStore.getState().data;
  setDownloadedByteCount(0);
  const [country, delta] = await Promise.all([
    queryClient.fetchQuery({
      queryKey: ['country'],
      queryFn: () => fetchCountry(api),
      staleTime: millisecondsInHour,
      gcTime: Infinity,
    }),
    fetchZoneDelta(api, currentData?.cursor, setDownloadedByteCount),
  ]);

  const { cursor, dataAsOf, feedDefect } = delta;
  const zones = applyZoneDelta(currentData?.zones ?? [], delta);
  const data = { country, zones, cursor, dataAsOf, feedDefect };
  setAirspaceData(data);
  airspaceCache.saveData(data).catch(showStorageErrorToast);
  return cursor;
}

/** Observes the sync. Only the one caller that passes `isScheduler` starts it. */
export function useAirspaceSyncQuery({ isScheduler = false } = {}): UseQueryResult<string> {
  const services = useServices();

  return useQuery({
    queryKey: AIRSPACE_SYNC_KEY,
    queryFn: () => syncAirspace(services),
    enabled: isScheduler,
    refetchInterval: SYNC_INTERVAL_MS,
    gcTime: Infinity,
  });
}

export function useFreshness(): Freshness {
  const data = useAirspaceStore((state) => state.data);
  const { dataUpdatedAt, errorUpdatedAt } = useAirspaceSyncQuery();

  return getFreshness({
    dataAsOf: data?.dataAsOf ?? null,
    feedDefect: data?.feedDefect ?? null,
    isConnected: useIsConnected(),
    // `isError` is reset while a retry runs; these timestamps are not.
    hasSyncFailed: errorUpdatedAt > dataUpdatedAt,
    lastSyncMs: dataUpdatedAt,
    nowMs: useCurrentMinuteMs(),
  });
}
