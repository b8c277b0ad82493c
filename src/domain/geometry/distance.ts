import CheapRuler from 'cheap-ruler';

import type { Position } from '../../types/geometry';

/** An equirectangular projection of the WGS 84 ellipsoid, exact at `latitude`, in metres. */
export function createRuler(latitude: number): CheapRuler {
  return new CheapRuler(latitude, 'meters');
}

/** A planar approximation for positions up to a few hundred kilometres apart. */
export function getDistanceM(a: Position, b: Position): number {
  return createRuler((a[1] + b[1]) / 2).distance(a, b);
}

/** `bearingDeg` is clockwise from north. */
export function getDestination(origin: Position, distanceM: number, bearingDeg: number): Position {
  return createRuler(origin[1]).destination(origin, distanceM, bearingDeg);
}
