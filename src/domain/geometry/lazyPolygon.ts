import type { Volume } from '../../types/api';
import type { Bounds, Ring } from '../../types/geometry';
import { createBoundsRing } from './bounds';
import { countVertices, getPolygonBounds } from './polygon';

/** A larger polygon is parsed at launch: parsing it on first use would delay a check or a pan. */
const MAX_LAZY_VERTEX_COUNT = 256;

type Polygon = Volume['geometry'];

interface UnparsedPolygon {
  bounds: Bounds;
  coordinatesJson: string;
  checksum: number;
}

export type SerializedPolygon = Polygon | UnparsedPolygon;

const unparsedPolygons = new WeakMap<Polygon, UnparsedPolygon>();
const corruptPolygons = new WeakSet<Polygon>();

/** The sum of all coordinates. Without a JIT, hashing the text would take longer than parsing it. */
function computeChecksum(rings: Ring[]): number {
  let sum = 0;
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index++) {
      const position = ring[index]!;
      sum += position[0] + position[1];
    }
  }
  return sum;
}

/** Returns null if `coordinatesJson` is corrupt. */
function parseRings({ coordinatesJson, checksum }: UnparsedPolygon): Ring[] | null {
  try {
    const rings = JSON.parse(coordinatesJson) as Ring[];
    return computeChecksum(rings) === checksum ? rings : null;
  } catch {
    return null;
  }
}

export function serializePolygon(polygon: Polygon): SerializedPolygon {
  const unparsedPolygon = unparsedPolygons.get(polygon);
  if (unparsedPolygon !== undefined) return unparsedPolygon;

  const rings = polygon.coordinates;
  if (countVertices(rings) > MAX_LAZY_VERTEX_COUNT) return polygon;
  return {
    bounds: getPolygonBounds(rings),
    coordinatesJson: JSON.stringify(rings),
    checksum: computeChecksum(rings),
  };
}

/**
 * The result parses its coordinates on first use, because a session uses few of a country's polygons.
 * That use can be a render or a gesture handler, so corrupt coordinates do not throw: they call
 * `onCorrupt` and read as their bounding box.
 */
export function deserializePolygon(serialized: SerializedPolygon, onCorrupt: () => void): Polygon {
  if ('coordinates' in serialized) return serialized;

  let rings: Ring[] | null = null;
  const polygon: Polygon = {
    type: 'Polygon',
    get coordinates() {
      rings ??= parseRings(serialized);
      if (rings === null) {
        rings = [createBoundsRing(serialized.bounds)];
        corruptPolygons.add(polygon);
        onCorrupt();
      }
      return rings;
    },
  };
  unparsedPolygons.set(polygon, serialized);
  return polygon;
}

/** Does not parse the coordinates of a deserialized polygon. */
export function getGeometryBounds(polygon: Polygon): Bounds {
  return unparsedPolygons.get(polygon)?.bounds ?? getPolygonBounds(polygon.coordinates);
}

/** False until the coordinates of `polygon` have been read. */
export function isPolygonCorrupt(polygon: Polygon): boolean {
  return corruptPolygons.has(polygon);
}
