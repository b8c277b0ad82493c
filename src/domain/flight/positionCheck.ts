import { MAX_RADIUS_M } from '../../constants/limits';
import type { Position } from '../../types/geometry';
import type { Airspace } from '../airspace/airspace';
import { checkAirspace, type CheckResult } from '../airspace/check';
import { findNearestZoneDistanceM } from '../airspace/nearestZone';
import { roundUpToRadiusStep } from './radiusSteps';
import { DEFAULT_TIME_SELECTION, resolveTimeWindow } from './timeWindow';

export interface PositionCheck {
  center: Position;
  /** At least the accuracy of the fix, so that the circle contains the true position. */
  radiusM: number;
  maxHeightM: number;
  result: CheckResult;
  nearestZoneDistanceM: number | null;
}

/** Checks the hour from `nowMs` at `fix`. Returns null if `fix` is too imprecise. */
export function checkPosition(
  airspace: Airspace,
  fix: { position: Position; accuracyM: number | null },
  maxHeightM: number,
  nowMs: number,
): PositionCheck | null {
  const accuracyM = fix.accuracyM ?? 0;
  if (accuracyM > MAX_RADIUS_M) return null;

  const circle = { center: fix.position, radiusM: roundUpToRadiusStep(accuracyM) };
  const limits = { maxHeightM, ...resolveTimeWindow(DEFAULT_TIME_SELECTION, nowMs) };
  return {
    ...circle,
    maxHeightM,
    result: checkAirspace(airspace, { area: { type: 'Circle', ...circle }, ...limits }),
    nearestZoneDistanceM: findNearestZoneDistanceM(airspace, fix.position, limits),
  };
}
