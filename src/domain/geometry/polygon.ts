import type { Bounds, Position, Ring } from '../../types/geometry';
import { memoizeByIdentity } from '../memoize';
import { getPositionsBounds, intersectsBounds, mergeBounds } from './bounds';
import { type Edge, getOrientation } from './edge';

const LEAF_EDGE_COUNT = 32;
const BRANCH_CHILD_COUNT = 8;

/** Consecutive edges of a ring. A search skips them together when it misses their `bounds`. */
type EdgeNode =
  | { bounds: Bounds; positions: Position[]; children: null }
  | { bounds: Bounds; positions: null; children: EdgeNode[] };

const getEdgeTree = memoizeByIdentity((rings: readonly Ring[]): EdgeNode => {
  const leaves: EdgeNode[] = [];
  for (const ring of rings) {
    for (let index = 0; index < ring.length - 1; index += LEAF_EDGE_COUNT) {
      const positions = ring.slice(index, index + LEAF_EDGE_COUNT + 1);
      leaves.push({ bounds: getPositionsBounds(positions), positions, children: null });
    }
  }
  return createRootNode(leaves);
});

function createRootNode(nodes: EdgeNode[]): EdgeNode {
  if (nodes.length <= BRANCH_CHILD_COUNT) {
    return {
      bounds: mergeBounds(nodes.map(({ bounds }) => bounds)),
      positions: null,
      children: nodes,
    };
  }
  const branches: EdgeNode[] = [];
  for (let index = 0; index < nodes.length; index += BRANCH_CHILD_COUNT) {
    branches.push(createRootNode(nodes.slice(index, index + BRANCH_CHILD_COUNT)));
  }
  return createRootNode(branches);
}

export function getPolygonBounds(rings: readonly Ring[]): Bounds {
  return getEdgeTree(rings).bounds;
}

export function countVertices(rings: readonly Ring[]): number {
  return rings.reduce((count, ring) => count + ring.length, 0);
}

/**
 * Whether an edge whose bounding box intersects `bounds` passes `predicate`. `canSkipBounds` tells
 * that no edge inside its argument can pass.
 */
export function hasEdgeInBounds(
  rings: readonly Ring[],
  bounds: Bounds,
  predicate: (edge: Edge) => boolean,
  canSkipBounds?: (nodeBounds: Bounds) => boolean,
): boolean {
  function hasEdgeInNode(node: EdgeNode): boolean {
    if (!intersectsBounds(node.bounds, bounds) || canSkipBounds?.(node.bounds)) return false;
    return node.children
      ? node.children.some(hasEdgeInNode)
      : hasEdgeInPolyline(node.positions, bounds, predicate);
  }
  return hasEdgeInNode(getEdgeTree(rings));
}

function hasEdgeInPolyline(
  positions: Position[],
  bounds: Bounds,
  predicate: (edge: Edge) => boolean,
): boolean {
  const [west, south, east, north] = bounds;
  for (let index = 1; index < positions.length; index++) {
    const start = positions[index - 1]!;
    const end = positions[index]!;
    if (
      (start[1] >= south || end[1] >= south) &&
      (start[1] <= north || end[1] <= north) &&
      (start[0] >= west || end[0] >= west) &&
      (start[0] <= east || end[0] <= east) &&
      predicate({ start, end })
    ) {
      return true;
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
