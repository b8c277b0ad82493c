import { useEffect, useState } from 'react';

import { restoreAirspace } from '../services/airspace/airspaceSync';
import { restoreSession } from '../services/session';
import { persistQueries } from '../services/storage/persistQueries';
import { persistStore } from '../services/storage/persistStore';
import { STORED_FORMATS } from '../services/storage/storedFormats';
import { showStorageErrorToast } from '../services/toasts';
import { useLandingOrderStore } from '../store/landingOrderStore';
import { useMapSettingsStore } from '../store/mapSettingsStore';
import { usePlanDefaultsStore } from '../store/planDefaultsStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { useServerClockStore } from '../store/serverClockStore';
import { useServices } from './useServices';

/** Loads the device's saved data into the stores. Returns true once that has finished. */
export function useStoredData(): boolean {
  const services = useServices();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const { fileStore, queryClient } = services;
    const { landingOrders, mapSettings, planDefaults, preferences, serverClock } = STORED_FORMATS;
    const airspaceLoad = restoreAirspace(services);
    const subscriptions = [
      persistStore(useLandingOrderStore, fileStore, landingOrders, showStorageErrorToast),
      persistStore(useMapSettingsStore, fileStore, mapSettings, showStorageErrorToast),
      persistStore(usePlanDefaultsStore, fileStore, planDefaults, showStorageErrorToast),
      persistStore(usePreferencesStore, fileStore, preferences, showStorageErrorToast),
      persistStore(useServerClockStore, fileStore, serverClock, showStorageErrorToast),
      restoreSession(services).then(() =>
        persistQueries(queryClient, fileStore, showStorageErrorToast),
      ),
    ];
    // Unreadable storage must not block the launch: the app then starts as on its first run.
    void Promise.allSettled([airspaceLoad, ...subscriptions]).then(() => setIsLoaded(true));

    return () => {
      for (const subscription of subscriptions)
        void subscription.then((unsubscribe) => unsubscribe());
    };
  }, [services]);

  return isLoaded;
}
