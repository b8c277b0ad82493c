import type { Bounds, Position, Ring } from '../../types/geometry';
import { getPositionsBounds } from './bounds';
import { type Edge, getOrientation } from './edge';

export function getPolygonBounds(rings: readonly Ring[]): Bounds {
  return getPositionsBounds(rings[0] ?? []);
}

/** Returns the edges whose bounding box intersects `bounds`, in ring order. */
export function findEdgesInBounds(rings: readonly Ring[], bounds: Bounds): Edge[] {
  const [west, south, east, north] = bounds;
  const edges: Edge[] = [];
  for (const ring of rings) {
    let start: Position | undefined;
    for (const end of ring) {
      if (
        start !== undefined &&
        (start[1] >= south || end[1] >= south) &&
        (start[1] <= north || end[1] <= north) &&
        (start[0] >= west || end[0] >= west) &&
        (start[0] <= east || end[0] <= east)
      ) {
        edges.push({ start, end });
      }
      start = end;
    }
  }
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
