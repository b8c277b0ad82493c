import type { Position } from '../../types/geometry';
import { AreaImportError } from './AreaImportError';

/** WGS 84 in 2D and 3D, and ETRS89 (EPSG:4258), which is within about a metre of it. */
const SUPPORTED_CRS_PATTERN = /\b(CRS:?84h?|4326|4979|4258)$/i;

/** In order of preference, in lower case. */
const NAME_PROPERTY_KEYS = ['name', 'nom', 'title', 'label', 'bezeichnung'];

type JsonObject = Record<string, unknown>;

export interface FilePolygon {
  name: string | null;
  /** Counts from 1 within a feature that has several polygons. */
  partNumber: number | null;
  /** Closed or open, without altitudes. */
  rings: Position[][];
}

export function parseGeoJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AreaImportError('malformedFile', `Invalid JSON: ${String(error)}`);
  }
}

/** Returns the polygons of any GeoJSON object, in file order. */
export function listPolygons(geoJson: unknown): FilePolygon[] {
  if (!isObject(geoJson)) return [];

  switch (geoJson.type) {
    case 'FeatureCollection':
      return parseArray(geoJson.features).flatMap(listPolygons);
    case 'Feature':
      return listFeaturePolygons(geoJson);
    case 'GeometryCollection':
      return parseArray(geoJson.geometries).flatMap(listPolygons);
    case 'MultiPolygon':
      return parseArray(geoJson.coordinates).map(parsePolygon);
    case 'Polygon':
      return [parsePolygon(geoJson.coordinates)];
    case 'Point':
    case 'MultiPoint':
    case 'LineString':
    case 'MultiLineString':
      return [];
    default:
      throw new AreaImportError('unsupportedFormat', `type=${String(geoJson.type)} is not GeoJSON`);
  }
}

/** RFC 7946 removed the `crs` member, but QGIS still writes it. */
export function validateCrs(geoJson: unknown): void {
  if (!isObject(geoJson) || !isObject(geoJson.crs)) return;

  const { name, code } = isObject(geoJson.crs.properties) ? geoJson.crs.properties : geoJson.crs;
  const crsName = String(name ?? code);
  if (!SUPPORTED_CRS_PATTERN.test(crsName)) {
    throw new AreaImportError('unsupportedCrs', `crsName=${crsName} is not WGS 84`);
  }
}

function listFeaturePolygons({ geometry, properties }: JsonObject): FilePolygon[] {
  const polygons = listPolygons(geometry);
  const name = isObject(properties) ? findName(properties) : null;
  return polygons.map(({ rings }, index) => ({
    name,
    partNumber: polygons.length > 1 ? index + 1 : null,
    rings,
  }));
}

function findName(properties: JsonObject): string | null {
  const names = NAME_PROPERTY_KEYS.flatMap((nameKey) =>
    Object.entries(properties).filter(([key]) => key.toLowerCase() === nameKey),
  ).map(([, value]) => (['string', 'number'].includes(typeof value) ? String(value).trim() : ''));
  return names.find((name) => name !== '') ?? null;
}

function parsePolygon(coordinates: unknown): FilePolygon {
  const rings = parseArray(coordinates).map((ring) => parseArray(ring).map(parsePosition));
  return { name: null, partNumber: null, rings };
}

function parsePosition(value: unknown): Position {
  const [longitude, latitude] = parseArray(value);
  if (typeof longitude !== 'number' || typeof latitude !== 'number') {
    throw new AreaImportError('malformedFile', `position=${JSON.stringify(value)} is not numeric`);
  }
  return [longitude, latitude];
}

function parseArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new AreaImportError('malformedFile', `Expected an array, got type=${typeof value}`);
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}
