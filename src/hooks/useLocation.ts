import { useEffect } from 'react';

import { useAdapters } from '../platform/AdaptersContext';
import {
  reportLocationFailure,
  setLocationFix,
  setLocationPermission,
  useLocationStore,
} from '../store/locationStore';
import { useIsInForeground } from './useDeviceStatus';

/** Keeps the location store current while the app is in the foreground. Never prompts. */
export function useLocationTracking(): void {
  const { location } = useAdapters();
  const isInForeground = useIsInForeground();
  const permission = useLocationStore((state) => state.permission);

  // The user may have changed the permission in the system's settings.
  useEffect(() => {
    if (isInForeground) void location.getPermission().then(setLocationPermission);
  }, [isInForeground, location]);

  useEffect(() => {
    if (!isInForeground || permission !== 'granted') return;
    const stopWatching = location.watchPosition(setLocationFix, reportLocationFailure);
    return () => {
      stopWatching();
      // A verdict for the last position would be wrong once the user has moved.
      setLocationFix(null);
    };
  }, [isInForeground, location, permission]);
}

/** Returns a function that shows the system's location prompt. */
export function useLocationPrompt(): () => void {
  const { location } = useAdapters();

  return () => void location.requestPermission().then(setLocationPermission);
}
