import { startOfMinute, startOfSecond } from 'date-fns';
import { useSyncExternalStore } from 'react';

import { useServerClockStore } from '../store/serverClockStore';

/** Shorter than a second, so that timer drift never skips one. */
const SAMPLE_INTERVAL_MS = 250;
/** A smaller change is network jitter, which would make a countdown step backwards. */
const MIN_OFFSET_CHANGE_MS = 1000;

/** Call with the `serverTime` of a response as it arrives, never with a cached one. */
export function recordServerTime(serverTime: string): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getServerNowMs(): number {
  return startOfSecond(Date.now() + useServerClockStore.getState().offsetMs).getTime();
}

/** The start of the current second on the server. Renders the component again when it changes. */
export function useServerNowMs(): number {
  return useSyncExternalStore(subscribeToClock, getServerNowMs);
}

/** The start of the current minute on the server. */
export function useServerMinuteMs(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(getServerNowMs()).getTime());
}
