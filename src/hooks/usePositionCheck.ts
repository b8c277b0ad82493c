import { useMemo } from 'react';

import { checkPosition, type PositionCheck } from '../domain/flight/positionCheck';
import { useAirspaceStore } from '../store/airspaceStore';
import { useFlightStore } from '../store/flightStore';
import { useLocationStore } from '../store/locationStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';

/** Checks the next hour where the user stands, whatever the time filter. Null without a usable fix. */
export function usePositionCheck(): PositionCheck | null {
  const airspace = useAirspaceStore((state) => state.airspace);
  const fix = useLocationStore((state) => state.fix);
  const maxHeightM = useFlightStore((state) => state.maxHeightM);
  const nowMs = useCurrentMinuteMs();

  return useMemo(
    () => fix && checkPosition(airspace, fix, maxHeightM, nowMs),
    [airspace, fix, maxHeightM, nowMs],
  );
}
