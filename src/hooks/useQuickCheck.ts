import { useMemo } from 'react';

import { checkAirspace, type CheckResult } from '../domain/airspace/check';
import { type AreaDraft, validateAreaDraft } from '../domain/flight/areaDraft';
import type { PolygonError } from '../domain/geometry/polygonValidation';
import { useAirspaceStore } from '../store/airspaceStore';
import { useFlightStore } from '../store/flightStore';
import { useTimeWindow } from './useTimeWindow';

export type QuickCheck =
  | { areaDraft: AreaDraft; result: CheckResult; areaError: null }
  | { areaDraft: AreaDraft; result: null; areaError: PolygonError };

/** Checks the flight in the store on the device. Null unless a quick check is open. */
export function useQuickCheck(): QuickCheck | null {
  const airspace = useAirspaceStore((state) => state.airspace);
  const { areaDraft, maxHeightM } = useFlightStore();
  const timeWindow = useTimeWindow();

  return useMemo(() => {
    if (areaDraft === null) return null;
    const { area, error } = validateAreaDraft(areaDraft);
    if (error !== null) return { areaDraft, result: null, areaError: error };
    const result = checkAirspace(airspace, { area, maxHeightM, ...timeWindow });
    return { areaDraft, result, areaError: null };
  }, [airspace, areaDraft, maxHeightM, timeWindow]);
}
