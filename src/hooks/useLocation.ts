import { useEffect, useReducer } from 'react';

import { MAX_CLEARANCE_FIX_AGE_MS } from '../constants/clearanceLimits';
import type { LocationFix, LocationGateway, Unsubscribe } from '../platform/adapters';
import { useAdapters } from '../platform/AdaptersContext';
import {
  reportLocationFailure,
  setLocationFix,
  setLocationPermission,
  useLocationStore,
} from '../store/locationStore';
import { useIsInForeground } from './useDeviceStatus';

const MAX_FIX_AGE_MS = 60_000;
const FRESH_FIX_TIMEOUT_MS = 10_000;

/** Keeps the location store current while the app is in the foreground. Never prompts. */
export function useLocationTracking(): void {
  const { location } = useAdapters();
  const isInForeground = useIsInForeground();
  const permission = useLocationStore((state) => state.permission);
  const [watchCount, restartWatch] = useReducer((count: number) => count + 1, 0);

  // The user may have changed the permission in the system's settings.
  useEffect(() => {
    if (isInForeground) void location.getPermission().then(setLocationPermission);
  }, [isInForeground, location]);

  useEffect(() => {
    if (!isInForeground || permission !== 'granted') return;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = location.watchPosition((fix) => {
      // A watch can begin with an old cached fix, and can stop reporting without an error.
      const remainingMs = fix.timestampMs + MAX_FIX_AGE_MS - Date.now();
      if (remainingMs <= 0) return;
      setLocationFix(fix);
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(restartWatch, remainingMs);
    }, reportLocationFailure);

    return () => {
      clearTimeout(expiryTimer);
      stopWatching();
      // A verdict for the last position would be wrong once the user has moved.
      setLocationFix(null);
    };
  }, [isInForeground, location, permission, watchCount]);
}

function isFresh({ timestampMs }: LocationFix): boolean {
  return Date.now() - timestampMs < MAX_CLEARANCE_FIX_AGE_MS;
}

/** Resolves to a fix that is recent enough for a clearance request, or to null without one. */
export async function getFreshFix(location: LocationGateway): Promise<LocationFix | null> {
  const trackedFix = useLocationStore.getState().fix;
  if (trackedFix && isFresh(trackedFix)) return trackedFix;

  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: Unsubscribe | undefined;
  const freshFix = await new Promise<LocationFix | null>((resolve) => {
    timer = setTimeout(() => resolve(null), FRESH_FIX_TIMEOUT_MS);
    stopWatching = location.watchPosition(
      (fix) => {
        if (isFresh(fix)) resolve(fix);
      },
      () => resolve(null),
    );
  });
  clearTimeout(timer);
  stopWatching?.();
  return freshFix;
}

/** Returns a function that shows the system's location prompt. */
export function useLocationPrompt(): () => void {
  const { location } = useAdapters();

  return () => void location.requestPermission().then(setLocationPermission);
}
