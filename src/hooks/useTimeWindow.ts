import { useMemo } from 'react';

import type { TimeWindow } from '../domain/airspace/activity';
import { resolveTimeWindow } from '../domain/flight/timeWindow';
import { useFlightStore } from '../store/flightStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';

/** The window that the map and the quick check apply to. */
export function useTimeWindow(): TimeWindow {
  const timeSelection = useFlightStore((state) => state.timeSelection);
  const nowMs = useCurrentMinuteMs();

  return useMemo(() => resolveTimeWindow(timeSelection, nowMs), [timeSelection, nowMs]);
}
