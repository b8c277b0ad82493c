import { useMemo } from 'react';

import { checkAreaDraft, type QuickCheck } from '../domain/flight/quickCheck';
import { useAirspaceStore } from '../store/airspaceStore';
import { useFlightStore } from '../store/flightStore';
import { useTimeWindow } from './useTimeWindow';

/** Checks the flight in the store on the device. Null unless a quick check is open. */
export function useQuickCheck(): QuickCheck | null {
  const airspace = useAirspaceStore((state) => state.airspace);
  const { areaDraft, maxHeightM } = useFlightStore();
  const timeWindow = useTimeWindow();

  return useMemo(
    () => areaDraft && checkAreaDraft(airspace, areaDraft, { maxHeightM, ...timeWindow }),
    [airspace, areaDraft, maxHeightM, timeWindow],
  );
}
