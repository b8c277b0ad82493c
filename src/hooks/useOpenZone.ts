import type { QueryClient } from '@tanstack/react-query';

import { i18n } from '../i18n';
import { getErrorMessage } from '../services/api/errorMessage';
import { refreshQueries } from '../services/live/refreshQueries';
import { AIRSPACE_SYNC_KEY } from '../services/queryKeys';
import { showErrorToast } from '../services/toasts';
import { useAirspaceStore } from '../store/airspaceStore';
import { openSheet } from '../store/mapSheetStore';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

async function openZoneSheet(queryClient: QueryClient, zoneId: string): Promise<void> {
  // A new zone's notification can arrive before the sync that brings the zone.
  if (!useAirspaceStore.getState().airspace.zonesById.has(zoneId)) {
    await refreshQueries(queryClient, AIRSPACE_SYNC_KEY);
  }
  const zone = useAirspaceStore.getState().airspace.zonesById.get(zoneId);
  if (zone) return openSheet({ type: 'zoneDetail', match: { zone, volumes: zone.volumes } });

  const syncError = queryClient.getQueryState(AIRSPACE_SYNC_KEY)?.error;
  showErrorToast(
    i18n.t('notifications.zoneUnavailable'),
    syncError ? getErrorMessage(syncError) : i18n.t('notifications.zoneWithdrawn'),
  );
}

/** Returns a function that shows a zone's sheet on the map. */
export function useOpenZone(): (zoneId: string) => void {
  const navigation = useRootNavigation();
  const { queryClient } = useServices();

  return (zoneId) => {
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    void openZoneSheet(queryClient, zoneId);
  };
}
