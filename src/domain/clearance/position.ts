import {
  MAX_CLEARANCE_ACCURACY_M,
  MAX_CLEARANCE_DISTANCE_M,
} from '../../constants/clearanceLimits';
import type { Area } from '../../types/api';
import type { Position } from '../../types/geometry';
import { getAreaDistanceM } from './areaDistance';

export interface MeasuredPosition {
  position: Position;
  accuracyM: number | null;
}

export type PositionBlocker =
  | { type: 'positionUnavailable' }
  | { type: 'positionImprecise'; accuracyM: number }
  | { type: 'tooFar'; distanceM: number };

/** Returns why a clearance for `area` cannot be requested from `fix`, or null if it can. */
export function findPositionBlocker(
  area: Area,
  fix: MeasuredPosition | null,
): PositionBlocker | null {
  if (fix === null || fix.accuracyM === null) return { type: 'positionUnavailable' };
  if (fix.accuracyM > MAX_CLEARANCE_ACCURACY_M) {
    return { type: 'positionImprecise', accuracyM: fix.accuracyM };
  }
  const distanceM = getAreaDistanceM(area, fix.position);
  return distanceM > MAX_CLEARANCE_DISTANCE_M ? { type: 'tooFar', distanceM } : null;
}
