import { useMemo } from 'react';

import { MAX_RADIUS_M } from '../constants/limits';
import { checkAirspace, type CheckResult } from '../domain/airspace/check';
import { findNearestZoneDistanceM } from '../domain/airspace/nearestZone';
import { roundUpToRadiusStep } from '../domain/flight/radiusSteps';
import { DEFAULT_TIME_SELECTION, resolveTimeWindow } from '../domain/flight/timeWindow';
import { useAirspaceStore } from '../store/airspaceStore';
import { useFlightStore } from '../store/flightStore';
import { useLocationStore } from '../store/locationStore';
import type { Position } from '../types/geometry';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';

export interface PositionCheck {
  center: Position;
  /** At least the accuracy of the fix, so that the circle contains the true position. */
  radiusM: number;
  maxHeightM: number;
  result: CheckResult;
  nearestZoneDistanceM: number | null;
}

/** Checks the next hour where the user stands, whatever the time filter. Null without a usable fix. */
export function usePositionCheck(): PositionCheck | null {
  const airspace = useAirspaceStore((state) => state.airspace);
  const fix = useLocationStore((state) => state.fix);
  const maxHeightM = useFlightStore((state) => state.maxHeightM);
  const nowMs = useCurrentMinuteMs();

  return useMemo(() => {
    const accuracyM = fix?.accuracyM ?? 0;
    if (fix === null || accuracyM > MAX_RADIUS_M) return null;

    const circle = { center: fix.position, radiusM: roundUpToRadiusStep(accuracyM) };
    const limits = { maxHeightM, ...resolveTimeWindow(DEFAULT_TIME_SELECTION, nowMs) };
    return {
      ...circle,
      maxHeightM,
      result: checkAirspace(airspace, { area: { type: 'Circle', ...circle }, ...limits }),
      nearestZoneDistanceM: findNearestZoneDistanceM(airspace, fix.position, limits),
    };
  }, [airspace, fix, maxHeightM, nowMs]);
}
