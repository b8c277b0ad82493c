import { useEffect, useState } from 'react';

import { useAdapters } from '../platform/AdaptersContext';
import { persistStore } from '../services/storage/persistStore';
import { showStorageErrorToast } from '../services/toasts';
import { setAirspaceData } from '../store/airspaceStore';
import { useMapSettingsStore } from '../store/mapSettingsStore';
import { useServices } from './useServices';

/** Loads the device's saved data into the stores. Returns true once that has finished. */
export function useStoredData(): boolean {
  const { fileStore } = useAdapters();
  const { airspaceCache } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const airspaceLoad = airspaceCache.loadData().then((data) => data && setAirspaceData(data));
    const settingsLoad = persistStore(
      useMapSettingsStore,
      fileStore,
      'map-settings-v1',
      showStorageErrorToast,
    );
    // Unreadable storage must not block the launch: the app then starts as on its first run.
    void Promise.allSettled([airspaceLoad, settingsLoad]).then(() => setIsLoaded(true));

    return () => void settingsLoad.then((unsubscribe) => unsubscribe());
  }, [airspaceCache, fileStore]);

  return isLoaded;
}
