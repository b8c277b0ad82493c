import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { truncateToMinute } from '../domain/truncateTime';

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
}

function getCurrentMinuteMs(): number {
  return truncateToMinute(Date.now());
}

/** The start of the current minute. Renders the component again when it changes. */
export function useCurrentMinuteMs(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinuteMs);
}
