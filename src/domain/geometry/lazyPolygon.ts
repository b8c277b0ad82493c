import type { Volume } from '../../types/api';
import type { Bounds, Ring } from '../../types/geometry';
import { countVertices, getPolygonBounds } from './polygon';

/** A larger polygon is parsed at launch: parsing it on first use would delay a check or a pan. */
const MAX_LAZY_VERTEX_COUNT = 256;

type Polygon = Volume['geometry'];

interface UnparsedPolygon {
  bounds: Bounds;
  coordinatesJson: string;
}

export type SerializedPolygon = Polygon | UnparsedPolygon;

const unparsedPolygons = new WeakMap<Polygon, UnparsedPolygon>();

export function serializePolygon(polygon: Polygon): SerializedPolygon {
  const unparsedPolygon = unparsedPolygons.get(polygon);
  if (unparsedPolygon !== undefined) return unparsedPolygon;

  const rings = polygon.coordinates;
  if (countVertices(rings) > MAX_LAZY_VERTEX_COUNT) return polygon;
  return { bounds: getPolygonBounds(rings), coordinatesJson: JSON.stringify(rings) };
}

/** The result parses its coordinates on first use. A session uses few of a country's polygons. */
export function deserializePolygon(serialized: SerializedPolygon): Polygon {
  if ('coordinates' in serialized) return serialized;

  let rings: Ring[] | undefined;
  const polygon: Polygon = {
    type: 'Polygon',
    get coordinates() {
      rings ??= JSON.parse(serialized.coordinatesJson) as Ring[];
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
