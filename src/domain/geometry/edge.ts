import type CheapRuler from 'cheap-ruler';

import type { Bounds, Position } from '../../types/geometry';
import { getPositionsBounds, intersectsBounds } from './bounds';

/** A straight line in longitude and latitude (RFC 7946, section 3.1.1). */
export interface Edge {
  start: Position;
  end: Position;
}

export function getEdgeBounds({ start, end }: Edge): Bounds {
  return getPositionsBounds([start, end]);
}

/** 1 when `position` is left of the line from `start` to `end`, -1 when right, 0 when on it. */
export function getOrientation(start: Position, end: Position, position: Position): number {
  return Math.sign(
    (end[0] - start[0]) * (position[1] - start[1]) - (end[1] - start[1]) * (position[0] - start[0]),
  );
}

/** Touching counts. */
export function intersectsEdge(a: Edge, b: Edge): boolean {
  return (
    getOrientation(a.start, a.end, b.start) * getOrientation(a.start, a.end, b.end) <= 0 &&
    getOrientation(b.start, b.end, a.start) * getOrientation(b.start, b.end, a.end) <= 0 &&
    // Collinear edges pass both orientation tests even when they are disjoint.
    intersectsBounds(getEdgeBounds(a), getEdgeBounds(b))
  );
}

/**
 * Replaces `ruler.pointToSegmentDistance`, which wraps longitudes and so reverses an edge that
 * spans more than 180°.
 */
export function getEdgeDistanceM(
  { start, end }: Edge,
  position: Position,
  ruler: CheapRuler,
): number {
  const startX = (start[0] - position[0]) * ruler.kx;
  const startY = (start[1] - position[1]) * ruler.ky;
  const deltaX = (end[0] - start[0]) * ruler.kx;
  const deltaY = (end[1] - start[1]) * ruler.ky;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const lineFraction =
    squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const edgeFraction = Math.max(0, Math.min(1, lineFraction));
  return Math.hypot(startX + edgeFraction * deltaX, startY + edgeFraction * deltaY);
}
