import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { type Freshness, getFreshness } from '../domain/zones/freshness';
import { syncAirspace } from '../services/airspace/airspaceSync';
import { AIRSPACE_SYNC_KEY } from '../services/queryKeys';
import { useAirspaceStore } from '../store/airspaceStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useIsConnected } from './useDeviceStatus';
import { useServices } from './useServices';

const SYNC_INTERVAL_MS = millisecondsInMinute;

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
