// server/clearway/checks/geometry.py is the server's counterpart.
import type { Area } from '../../types/api';
import type { Bounds, Position, Ring } from '../../types/geometry';
import { getBoundsDistanceM, intersectsBounds } from './bounds';
import { getCircleBounds } from './circle';
import { createRuler } from './distance';
import { type Edge, getEdgeBounds, getEdgeDistanceM, intersectsEdge } from './edge';
import {
  findEdgesInBounds,
  getPolygonBounds,
  hasEdgeInBounds,
  isPositionInPolygon,
} from './polygon';

/** Leaves an edge that exactly touches a circle to the test of its own distance. */
const ROUNDING_MARGIN_M = 0.001;

/** An area, prepared for tests against many polygons. */
interface Shape {
  bounds: Bounds;
  /** Whether the shape, including its interior, intersects an edge of `rings`. */
  intersectsBoundary(rings: readonly Ring[]): boolean;
  /** Tests one position, which decides for a shape that does not intersect the boundary. */
  hasReferencePositionIn(rings: readonly Ring[]): boolean;
}

export function createShape(area: Area): Shape {
  return area.type === 'Circle'
    ? createCircleShape(area.center, area.radiusM)
    : createPolygonShape(area.coordinates);
}

/** Touching counts. */
export function intersectsPolygon(shape: Shape, rings: readonly Ring[]): boolean {
  return shape.intersectsBoundary(rings) || shape.hasReferencePositionIn(rings);
}

/** Whether `shape` is wholly inside the polygon and does not touch its boundary. */
export function isShapeInsidePolygon(shape: Shape, rings: readonly Ring[]): boolean {
  return shape.hasReferencePositionIn(rings) && !shape.intersectsBoundary(rings);
}

/** A circle is tested by distance in an equirectangular projection around its center. */
function createCircleShape(center: Position, radiusM: number): Shape {
  const bounds = getCircleBounds(center, radiusM);
  const ruler = createRuler(center[1]);
  const isEdgeInRange = (edge: Edge) => getEdgeDistanceM(edge, center, ruler) <= radiusM;
  const isOutOfRange = (nodeBounds: Bounds) =>
    getBoundsDistanceM(nodeBounds, center, ruler) > radiusM + ROUNDING_MARGIN_M;
  return {
    bounds,
    intersectsBoundary: (rings) => hasEdgeInBounds(rings, bounds, isEdgeInRange, isOutOfRange),
    hasReferencePositionIn: (rings) => isPositionInPolygon(center, rings),
  };
}

function createPolygonShape(areaRings: Ring[]): Shape {
  const bounds = getPolygonBounds(areaRings);
  const areaEdges = findEdgesInBounds(areaRings, bounds).map((edge) => ({
    ...edge,
    bounds: getEdgeBounds(edge),
  }));
  return {
    bounds,
    intersectsBoundary(rings) {
      // A ring that intersects no edge of the area is wholly inside or wholly outside it.
      if (rings.some((ring) => isFirstVertexInPolygon(ring, areaRings))) return true;
      const polygonBounds = getPolygonBounds(rings);
      return areaEdges.some(
        (areaEdge) =>
          intersectsBounds(areaEdge.bounds, polygonBounds) &&
          hasEdgeInBounds(rings, areaEdge.bounds, (edge) => intersectsEdge(edge, areaEdge)),
      );
    },
    hasReferencePositionIn: (rings) => isFirstVertexInPolygon(areaRings[0] ?? [], rings),
  };
}

function isFirstVertexInPolygon([vertex]: Ring, rings: readonly Ring[]): boolean {
  return vertex !== undefined && isPositionInPolygon(vertex, rings);
}
