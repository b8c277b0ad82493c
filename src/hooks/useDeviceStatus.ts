import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../platform/AdaptersContext';

/** Feeds the device's state to TanStack Query, which refetches on reconnect and on resume. */
export function useDeviceStatusTracking(): void {
  const { network } = useAdapters();

  useEffect(
    () => network.watchConnection((isConnected) => onlineManager.setOnline(isConnected)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}

function subscribeToConnection(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

export function useIsConnected(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
