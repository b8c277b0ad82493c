import type { Position } from '../../types/geometry';
import { getBoundsCenter, getPositionsBounds } from '../geometry/bounds';
import { createRuler } from '../geometry/distance';
import type { FilePolygon } from './geoJson';

/** Its rings are open and have no consecutive duplicate vertices. */
export interface ImportedShape extends Omit<FilePolygon, 'rings'> {
  /** Counts from 1 within the file. */
  shapeNumber: number;
  outline: Position[];
  holes: Position[][];
}

export function createImportedShape(
  { rings, ...polygon }: FilePolygon,
  index: number,
): ImportedShape {
  // A KML file may list an inner boundary before the outer one.
  const [outline = [], ...holes] = rings
    .map(removeDuplicateVertices)
    .filter((ring) => ring.length > 0)
    .sort((a, b) => getAreaM2(b) - getAreaM2(a));
  return { ...polygon, shapeNumber: index + 1, outline, holes };
}

export function getAreaM2(outline: Position[], holes: Position[][] = []): number {
  const [, latitude] = getBoundsCenter(getPositionsBounds(outline));
  const ruler = createRuler(latitude);
  // `ruler.area` subtracts a hole correctly for only one winding order.
  return holes.reduce((areaM2, hole) => areaM2 - ruler.area([hole]), ruler.area([outline]));
}

/** The last vertex is compared with the first, so this also opens a closed ring. */
function removeDuplicateVertices(ring: Position[]): Position[] {
  return ring.filter((vertex, index) => {
    const nextVertex = ring[(index + 1) % ring.length];
    return vertex[0] !== nextVertex?.[0] || vertex[1] !== nextVertex[1];
  });
}
