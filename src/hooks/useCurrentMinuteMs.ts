import { startOfMinute } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
}

function getCurrentMinuteMs(): number {
  return startOfMinute(Date.now()).getTime();
}

/** The start of the current minute. Renders the component again when it changes. */
export function useCurrentMinuteMs(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);
}
