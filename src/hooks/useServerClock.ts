import { useSyncExternalStore } from 'react';

import { truncateToMinute, truncateToSecond } from '../domain/truncateTime';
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
  const minOffsetMs = Date.parse(serverTime) - Date.now();
  const maxOffsetMs = Date.parse(serverTime) - requestStartMs;
  const previousOffsetMs = useServerClockStore.getState().offsetMs;
  // A response delayed by the network or a suspension only bounds the offset.
  const isDelayed = maxOffsetMs - minOffsetMs > MAX_ROUND_TRIP_MS;
  const offsetMs = isDelayed
    ? Math.min(Math.max(previousOffsetMs, minOffsetMs), maxOffsetMs)
    : minOffsetMs;
  if (Math.abs(offsetMs - previousOffsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getServerNowMs(): number {
  return truncateToSecond(Date.now() + useServerClockStore.getState().offsetMs);
}

/** The start of the current second on the server. Renders the component again when it changes. */
export function useServerNowMs(): number {
  return useSyncExternalStore(subscribeToClock, getServerNowMs);
}

/** The start of the current minute on the server. */
export function useServerMinuteMs(): number {
  return useSyncExternalStore(subscribeToClock, () => truncateToMinute(getServerNowMs()));
}
