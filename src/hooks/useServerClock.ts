import { startOfMinute, startOfSecond } from 'date-fns';
import { useSyncExternalStore } from 'react';

import { useServerClockStore } from '../store/serverClockStore';

/** Shorter than a second, so that timer drift never skips one. */
const SAMPLE_INTERVAL_MS = 250;
/** A smaller change is network jitter, which would make a countdown step backwards. */
const MIN_OFFSET_CHANGE_MS = 1000;
const MAX_ROUND_TRIP_MS = 2000;

/**
 * Call with the `serverTime` of a response as it arrives, never with a cached one.
 * `requestStartMs` is on the device's clock.
 */
export function recordServerTime(serverTime: string, requestStartMs: number): void {
  const offsetMs = Date.parse(serverTime) - Date.now();
  const changeMs = offsetMs - useServerClockStore.getState().offsetMs;
  // A response delayed by the network or a suspension gives only a lower bound of the offset.
  if (changeMs < 0 && Date.now() - requestStartMs > MAX_ROUND_TRIP_MS) return;
  if (Math.abs(changeMs) >= MIN_OFFSET_CHANGE_MS) useServerClockStore.setState({ offsetMs });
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
