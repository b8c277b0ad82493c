import * as Location from 'expo-location';

import type { LocationFix, LocationGateway } from '../adapters';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2_000,
  // With a minimum distance, a stationary device would keep its first and least accurate fix.
  distanceInterval: 0,
  // Android's dialog pauses the activity. Watching again on resume would reopen it endlessly.
  mayShowUserSettingsDialog: false,
};

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    position: [coords.longitude, coords.latitude],
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
  };
}

export const location: LocationGateway = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  watchPosition(onFix, onError) {
    let isWatching = true;
    let subscription: Location.LocationSubscription | undefined;

    function reportFix(locationObject: Location.LocationObject): void {
      if (isWatching) onFix(convertToFix(locationObject));
    }

    function reportError(): void {
      if (isWatching) onError();
    }

    async function startWatching(): Promise<void> {
      // Android reports no error while location services are off, and sends fixes once they are on.
      if (!(await Location.hasServicesEnabledAsync())) reportError();
      subscription = await Location.watchPositionAsync(WATCH_OPTIONS, reportFix, reportError);
      if (!isWatching) subscription.remove();
    }

    startWatching().catch(reportError);
    return () => {
      isWatching = false;
      subscription?.remove();
    };
  },
};
