import {
  MAX_POLYGON_EXTENT_M,
  MAX_POLYGON_VERTEX_COUNT,
  MIN_POLYGON_AREA_M2,
  MIN_POLYGON_VERTEX_COUNT,
} from '../../constants/limits';
import type { Position } from '../../types/geometry';
import { getPositionsBounds } from './bounds';
import { createRuler } from './distance';
import { type Edge, intersectsEdge } from './edge';
import { findEdgesInBounds } from './polygon';

export type PolygonError = 'tooFewVertices' | 'tooManyVertices' | 'selfIntersecting' | 'tooLarge';

/** `vertices` is an open ring. The server accepts every polygon for which this returns null. */
export function findPolygonError(vertices: readonly Position[]): PolygonError | null {
  if (vertices.length > MAX_POLYGON_VERTEX_COUNT) return 'tooManyVertices';

  const ring = [...vertices, ...vertices.slice(0, 1)];
  const bounds = getPositionsBounds(ring);
  const edges = findEdgesInBounds([ring], bounds).filter(hasLength);
  if (edges.length < MIN_POLYGON_VERTEX_COUNT) return 'tooFewVertices';

  const [west, south, east, north] = bounds;
  const ruler = createRuler((south + north) / 2);
  const extentM = Math.max((east - west) * ruler.kx, (north - south) * ruler.ky);
  if (extentM > MAX_POLYGON_EXTENT_M) return 'tooLarge';

  // A ring without area runs back along its own edges.
  const isDegenerate = ruler.area([ring]) < MIN_POLYGON_AREA_M2;
  return isDegenerate || hasSelfIntersection(edges) ? 'selfIntersecting' : null;
}

function hasLength({ start, end }: Edge): boolean {
  return start[0] !== end[0] || start[1] !== end[1];
}

function hasSelfIntersection(edges: Edge[]): boolean {
  return edges.some((edge, index) => {
    // Adjacent edges share a vertex, and the last edge is adjacent to the first.
    const nonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return nonAdjacentEdges.some((otherEdge) => intersectsEdge(edge, otherEdge));
  });
}
