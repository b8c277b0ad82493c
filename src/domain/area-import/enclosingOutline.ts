import { MAX_POLYGON_VERTEX_COUNT } from '../../constants/limits';
import type { Position } from '../../types/geometry';
import { getOrientation } from '../geometry/edge';

/** Adds under 1% to a circle's area, and leaves the user vertices to add. */
const TANGENT_COUNT = 48;
const TANGENT_STEP_RAD = (2 * Math.PI) / TANGENT_COUNT;
/** About 10 cm, so that floating-point error leaves no vertex outside a tangent. */
const TANGENT_MARGIN_DEG = 1e-6;

/** The line `longitude * cos(angleRad) + latitude * sin(angleRad) = offsetDeg` past `vertex`. */
interface Tangent {
  angleRad: number;
  offsetDeg: number;
  vertex: Position;
}

/** Returns a convex open ring that contains `vertices` and is within the vertex limit. */
export function createEnclosingOutline(vertices: Position[]): Position[] {
  const hull = getConvexHull(vertices);
  if (hull.length <= MAX_POLYGON_VERTEX_COUNT) return hull;

  const intersections = Array.from({ length: TANGENT_COUNT }, (_, index) =>
    intersectTangents(
      findTangent(hull, index * TANGENT_STEP_RAD),
      findTangent(hull, (index + 1) * TANGENT_STEP_RAD),
    ),
  );
  // A sharp vertex is the intersection of several tangents; the hull keeps it once.
  return getConvexHull(intersections);
}

/** Andrew's monotone chain algorithm. */
function getConvexHull(positions: Position[]): Position[] {
  const sortedPositions = [...positions].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [...getHalfHull(sortedPositions), ...getHalfHull([...sortedPositions].reverse())];
}

function getHalfHull(sortedPositions: Position[]): Position[] {
  const chain: Position[] = [];
  for (const position of sortedPositions) {
    while (!isConvexExtension(chain, position)) chain.pop();
    chain.push(position);
  }
  return chain.slice(0, -1);
}

function isConvexExtension(chain: Position[], position: Position): boolean {
  const [start, end] = chain.slice(-2);
  return !start || !end || getOrientation(start, end, position) > 0;
}

function findTangent(hull: Position[], angleRad: number): Tangent {
  const getOffsetDeg = (position: Position) =>
    position[0] * Math.cos(angleRad) + position[1] * Math.sin(angleRad);
  const vertex = hull.reduce((a, b) => (getOffsetDeg(b) > getOffsetDeg(a) ? b : a));
  return { angleRad, offsetDeg: getOffsetDeg(vertex) + TANGENT_MARGIN_DEG, vertex };
}

function intersectTangents(a: Tangent, b: Tangent): Position {
  if (a.vertex === b.vertex) return a.vertex;

  const determinant = Math.sin(b.angleRad - a.angleRad);
  return [
    (a.offsetDeg * Math.sin(b.angleRad) - b.offsetDeg * Math.sin(a.angleRad)) / determinant,
    (b.offsetDeg * Math.cos(a.angleRad) - a.offsetDeg * Math.cos(b.angleRad)) / determinant,
  ];
}
