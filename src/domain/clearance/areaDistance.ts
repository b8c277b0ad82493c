import type { Area } from '../../types/api';
import type { Position } from '../../types/geometry';
import { createRuler } from '../geometry/distance';
import { getEdgeDistanceM } from '../geometry/edge';
import { findEdgesInBounds, getPolygonBounds, isPositionInPolygon } from '../geometry/polygon';

/** The distance from `position` to the boundary of `area`, or 0 inside it. */
export function getAreaDistanceM(area: Area, position: Position): number {
  if (area.type === 'Circle') {
    return Math.max(0, createRuler(area.center[1]).distance(area.center, position) - area.radiusM);
  }
  const rings = area.coordinates;
  if (isPositionInPolygon(position, rings)) return 0;
  const ruler = createRuler(position[1]);
  const edges = findEdgesInBounds(rings, getPolygonBounds(rings));
  return Math.min(...edges.map((edge) => getEdgeDistanceM(edge, position, ruler)));
}
