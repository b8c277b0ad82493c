import { MAX_POLYGON_VERTEX_COUNT } from '../../constants/limits';
import type { Position, Ring } from '../../types/geometry';
import { createRuler } from '../geometry/distance';
import { getEdgeBounds, getEdgeDistanceM, intersectsEdge } from '../geometry/edge';
import {
  findEdgesInBounds,
  getPolygonBounds,
  hasEdgeInBounds,
  isPositionInPolygon,
} from '../geometry/polygon';
import { findPolygonError } from '../geometry/polygonValidation';
import { AreaImportError } from './AreaImportError';
import { createEnclosingOutline } from './enclosingOutline';
import type { ImportedShape } from './importedShape';
import { MAX_SHAPE_VERTEX_COUNT } from './importLimits';

/** A valid hole may touch the outline, and rounding moves that vertex to either side. */
const BOUNDARY_TOLERANCE_M = 0.1;

export type Enlargement = 'holesFilled' | 'simplified';

interface FlightOutline {
  /** An open ring that `findPolygonError` accepts. */
  vertices: Position[];
  /** Null when `vertices` encloses exactly the shape. */
  enlargement: Enlargement | null;
}

/** Returns an outline that contains the whole shape, or throws an `AreaImportError`. */
export function createFlightOutline(shape: ImportedShape): FlightOutline {
  const { outline, holes, shapeNumber } = shape;
  const vertexCount = outline.length + holes.flat().length;
  if (vertexCount > MAX_SHAPE_VERTEX_COUNT) {
    throw new AreaImportError(
      'tooManyVertices',
      `vertexCount=${vertexCount} exceeds ${MAX_SHAPE_VERTEX_COUNT}`,
    );
  }

  const isSimplified = outline.length > MAX_POLYGON_VERTEX_COUNT;
  const vertices = isSimplified ? createEnclosingOutline(outline) : outline;
  const errorCode = findPolygonError(vertices) ?? findTopologyError(shape);
  if (errorCode) {
    throw new AreaImportError(errorCode, `shapeNumber=${shapeNumber} is invalid: ${errorCode}`);
  }

  if (isSimplified) return { vertices, enlargement: 'simplified' };
  return { vertices, enlargement: holes.length > 0 ? 'holesFilled' : null };
}

/** Finds the defects that simplifying the outline or dropping the holes would hide. */
function findTopologyError({
  outline,
  holes,
}: ImportedShape): 'selfIntersecting' | 'holeOutsideOutline' | null {
  const rings = [[...outline, ...outline.slice(0, 1)]];
  if (hasIntersectingEdges(rings)) return 'selfIntersecting';

  return holes.flat().every((vertex) => coversPosition(rings, vertex))
    ? null
    : 'holeOutsideOutline';
}

function coversPosition(rings: Ring[], position: Position): boolean {
  const ruler = createRuler(position[1]);
  return (
    isPositionInPolygon(position, rings) ||
    hasEdgeInBounds(
      rings,
      ruler.bufferPoint(position, BOUNDARY_TOLERANCE_M),
      (edge) => getEdgeDistanceM(edge, position, ruler) <= BOUNDARY_TOLERANCE_M,
    )
  );
}

/** Uses the edge index: comparing all pairs, as `findPolygonError` does, is too slow at this size. */
function hasIntersectingEdges(rings: Ring[]): boolean {
  return findEdgesInBounds(rings, getPolygonBounds(rings)).some((edge) =>
    hasEdgeInBounds(rings, getEdgeBounds(edge), (otherEdge) => {
      const sharesVertex =
        otherEdge.start === edge.start ||
        otherEdge.start === edge.end ||
        otherEdge.end === edge.start;
      return !sharesVertex && intersectsEdge(edge, otherEdge);
    }),
  );
}
