import { millisecondsInHour } from 'date-fns/constants';

import { applyZoneDelta } from '../../domain/zones/airspaceData';
import {
  clearAirspaceData,
  setAirspaceData,
  setDownloadedByteCount,
  useAirspaceStore,
} from '../../store/airspaceStore';
import { refreshQueries } from '../live/refreshQueries';
import { AIRSPACE_SYNC_KEY } from '../queryKeys';
import type { Services } from '../services';
import { showStorageErrorToast } from '../toasts';
import { fetchCountry, fetchZoneDelta } from './airspaceApi';

/** Applies the server's changes to the store and the cache, and returns the new cursor. */
export async function syncAirspace(services: Services): Promise<string> {
  const { api, airspaceCache, queryClient } = services;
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

  // The delta applies only to `currentData`, which may have been discarded during the request.
  if (useAirspaceStore.getState().data !== currentData) return syncAirspace(services);
  const { cursor, dataAsOf, feedDefect } = delta;
  const zones = applyZoneDelta(currentData?.zones ?? [], delta);
  const data = { country, zones, cursor, dataAsOf, feedDefect };
  setAirspaceData(data);
  airspaceCache.saveData(data).catch(showStorageErrorToast);
  return cursor;
}

/** Removes the zones from the store and the cache, and requests a full download. */
export function discardAirspace({ airspaceCache, queryClient }: Services): void {
  clearAirspaceData();
  airspaceCache.deleteData().catch(showStorageErrorToast);
  void refreshQueries(queryClient, AIRSPACE_SYNC_KEY);
}

/** Loads the cached zones into the store. */
export async function restoreAirspace(services: Services): Promise<void> {
  const data = await services.airspaceCache.loadData(() => discardAirspace(services));
  if (data !== null) setAirspaceData(data);
}
