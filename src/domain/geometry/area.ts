// server/clearway/checks/geometry.py is the server's counterpart.
import type { Bounds, Position, Ring } from '../../types/geometry';
import { getCircleBounds } from './circle';
import { createRuler } from './distance';
import { getEdgeDistanceM, intersectsEdge } from './edge';
import { findEdgesInBounds, getPolygonBounds, isPositionInPolygon } from './polygon';

export type Area =
  { type: 'Circle'; center: Position; radiusM: number } | { type: 'Polygon'; coordinates: Ring[] };

export function getAreaBounds(area: Area): Bounds {
  return area.type === 'Circle'
    ? getCircleBounds(area.center, area.radiusM)
    : getPolygonBounds(area.coordinates);
}

/** Touching counts. */
export function intersectsPolygon(area: Area, rings: readonly Ring[]): boolean {
  return isReferencePositionInPolygon(area, rings) || intersectsBoundary(area, rings);
}

/** Whether `area` is wholly inside the polygon and does not touch its boundary. */
export function isAreaInsidePolygon(area: Area, rings: readonly Ring[]): boolean {
  return isReferencePositionInPolygon(area, rings) && !intersectsBoundary(area, rings);
}

/** An area that does not intersect the boundary is on the same side as any of its positions. */
function isReferencePositionInPolygon(area: Area, rings: readonly Ring[]): boolean {
  const position = area.type === 'Circle' ? area.center : area.coordinates[0]?.[0];
  return position !== undefined && isPositionInPolygon(position, rings);
}

function intersectsBoundary(area: Area, rings: readonly Ring[]): boolean {
  const areaBounds = getAreaBounds(area);
  const edges = findEdgesInBounds(rings, areaBounds);
  if (area.type === 'Circle') {
    const ruler = createRuler(area.center[1]);
    return edges.some((edge) => getEdgeDistanceM(edge, area.center, ruler) <= area.radiusM);
  }
  const areaEdges = findEdgesInBounds(area.coordinates, areaBounds);
  return edges.some(
    (edge) =>
      isPositionInPolygon(edge.start, area.coordinates) ||
      areaEdges.some((areaEdge) => intersectsEdge(edge, areaEdge)),
  );
}
