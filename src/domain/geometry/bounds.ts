import type CheapRuler from 'cheap-ruler';

import type { Bounds, Position, Ring } from '../../types/geometry';

export function getPositionsBounds(positions: readonly Position[]): Bounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // Without a JIT, `for...of` and array destructuring allocate for every position.
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index]!;
    const longitude = position[0];
    const latitude = position[1];
    if (longitude < west) west = longitude;
    if (longitude > east) east = longitude;
    if (latitude < south) south = latitude;
    if (latitude > north) north = latitude;
  }
  return [west, south, east, north];
}

export function getBoundsCenter(bounds: Bounds): Position {
  return [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
}

export function createBoundsRing([west, south, east, north]: Bounds): Ring {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const bounds of boundsList) {
    if (bounds[0] < west) west = bounds[0];
    if (bounds[1] < south) south = bounds[1];
    if (bounds[2] > east) east = bounds[2];
    if (bounds[3] > north) north = bounds[3];
  }
  return [west, south, east, north];
}

/** Touching counts. */
export function intersectsBounds(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** Returns 0 for a position inside `bounds`. */
export function getBoundsDistanceM(bounds: Bounds, position: Position, ruler: CheapRuler): number {
  return Math.hypot(
    Math.max(bounds[0] - position[0], 0, position[0] - bounds[2]) * ruler.kx,
    Math.max(bounds[1] - position[1], 0, position[1] - bounds[3]) * ruler.ky,
  );
}

/** Returns the intersection of two bounds that intersect. */
export function clipBounds(a: Bounds, b: Bounds): Bounds {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

/** Adds `ratio` of the width or height on each side. */
export function expandBounds([west, south, east, north]: Bounds, ratio: number): Bounds {
  const longitudeMargin = (east - west) * ratio;
  const latitudeMargin = (north - south) * ratio;
  return [
    west - longitudeMargin,
    south - latitudeMargin,
    east + longitudeMargin,
    north + latitudeMargin,
  ];
}
