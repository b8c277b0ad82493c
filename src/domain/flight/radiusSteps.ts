import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../constants/limits';

/** Roughly logarithmic, so that a short slider is as precise at 100 m as at 3 km. */
export const RADIUS_STEPS_M = [
  MIN_RADIUS_M,
  ...[60, 75, 100, 125, 150, 200, 250, 300, 350, 400, 500, 600, 750],
  ...[1000, 1200, 1500, 2000, 2500, 3000, 4000],
  MAX_RADIUS_M,
];

/** Returns the smallest step that covers `distanceM`, or the largest step. */
export function roundUpToRadiusStep(distanceM: number): number {
  return RADIUS_STEPS_M.find((stepM) => stepM >= distanceM) ?? MAX_RADIUS_M;
}
