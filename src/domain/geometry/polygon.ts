import type { Bounds, Position, Ring } from '../../types/geometry';
import { getPositionsBounds, intersectsBounds, mergeBounds } from './bounds';
import { type Edge, getOrientation } from './edge';
import { memoizeByIdentity } from './memoize';

const CHUNK_EDGE_COUNT = 32;

/** Consecutive edges of a ring. A search skips them together when it misses their `bounds`. */
interface EdgeChunk {
  positions: Position[];
  bounds: Bounds;
}

const getEdgeIndex = memoizeByIdentity((rings: readonly Ring[]) => {
  const chunks: EdgeChunk[] = [];
  for (const ring of rings) {
    for (let index = 0; index < ring.length - 1; index += CHUNK_EDGE_COUNT) {
      const positions = ring.slice(index, index + CHUNK_EDGE_COUNT + 1);
      chunks.push({ positions, bounds: getPositionsBounds(positions) });
    }
  }
  return { chunks, bounds: mergeBounds(chunks.map(({ bounds }) => bounds)) };
});

export function getPolygonBounds(rings: readonly Ring[]): Bounds {
  return getEdgeIndex(rings).bounds;
}

/** Whether an edge whose bounding box intersects `bounds` passes `predicate`. */
export function hasEdgeInBounds(
  rings: readonly Ring[],
  bounds: Bounds,
  predicate: (edge: Edge) => boolean,
): boolean {
  const [west, south, east, north] = bounds;
  for (const chunk of getEdgeIndex(rings).chunks) {
    if (!intersectsBounds(chunk.bounds, bounds)) continue;
    let start: Position | undefined;
    for (const end of chunk.positions) {
      if (
        start !== undefined &&
        (start[1] >= south || end[1] >= south) &&
        (start[1] <= north || end[1] <= north) &&
        (start[0] >= west || end[0] >= west) &&
        (start[0] <= east || end[0] <= east) &&
        predicate({ start, end })
      ) {
        return true;
      }
      start = end;
    }
  }
  return false;
}

/** Returns the edges whose bounding box intersects `bounds`, in ring order. */
export function findEdgesInBounds(rings: readonly Ring[], bounds: Bounds): Edge[] {
  const edges: Edge[] = [];
  hasEdgeInBounds(rings, bounds, (edge) => {
    edges.push(edge);
    return false;
  });
  return edges;
}

/**
 * Casts a ray eastward with the even-odd rule, so holes are outside. The result for a position on
 * the boundary is unspecified.
 */
export function isPositionInPolygon(position: Position, rings: readonly Ring[]): boolean {
  const [longitude, latitude] = position;
  const crossedEdges = findEdgesInBounds(rings, [longitude, latitude, Infinity, latitude]).filter(
    ({ start, end }) => {
      const startsAbove = start[1] > latitude;
      const endsAbove = end[1] > latitude;
      return (
        startsAbove !== endsAbove && getOrientation(start, end, position) === (endsAbove ? 1 : -1)
      );
    },
  );
  return crossedEdges.length % 2 === 1;
}
