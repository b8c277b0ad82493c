import type { Position } from '../../types/geometry';
import { AreaImportError } from './AreaImportError';
import { listPolygons, parseGeoJson, validateCrs } from './geoJson';
import { createImportedShape, type ImportedShape } from './importedShape';
import { MAX_AREA_FILE_SIZE_BYTES, MAX_SHAPE_COUNT } from './importLimits';
import { convertKmlToGeoJson } from './kml';

const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** Throws an `AreaImportError` for a file that must not be read. */
export function validateFileMetadata({
  name,
  sizeBytes,
}: {
  name: string;
  sizeBytes: number;
}): void {
  if (/\.(kmz|zip)$/i.test(name)) {
    throw new AreaImportError('compressedFile', `name=${name} has an archive extension`);
  }
  if (sizeBytes > MAX_AREA_FILE_SIZE_BYTES) {
    throw new AreaImportError(
      'fileTooLarge',
      `sizeBytes=${sizeBytes} exceeds ${MAX_AREA_FILE_SIZE_BYTES}`,
    );
  }
}

/** Returns at least one shape from KML or GeoJSON text, or throws an `AreaImportError`. */
export function parseAreaFile(text: string): ImportedShape[] {
  // `trim` also removes a byte order mark.
  const geoJson = convertToGeoJson(text.trim());
  const polygons = listPolygons(geoJson);
  validateDegrees(polygons.flatMap(({ rings }) => rings.flat()));
  validateCrs(geoJson);

  const shapes = polygons.map(createImportedShape).filter(({ outline }) => outline.length > 0);
  if (shapes.length === 0)
    throw new AreaImportError('noPolygon', 'shapeCount=0, expected at least 1');
  if (shapes.length > MAX_SHAPE_COUNT) {
    throw new AreaImportError(
      'tooManyShapes',
      `shapeCount=${shapes.length} exceeds ${MAX_SHAPE_COUNT}`,
    );
  }
  return shapes;
}

function convertToGeoJson(text: string): unknown {
  if (text.startsWith('<')) return convertKmlToGeoJson(text);
  if (text.startsWith('{')) return parseGeoJson(text);
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new AreaImportError('compressedFile', 'text starts with the ZIP signature');
  }
  throw new AreaImportError('unsupportedFormat', 'text starts with neither "<" nor "{"');
}

function validateDegrees(positions: Position[]): void {
  const invalidPosition = positions.find(
    ([longitude, latitude]) => Math.abs(longitude) > 180 || Math.abs(latitude) > 90,
  );
  if (invalidPosition) {
    throw new AreaImportError(
      'projectedCoordinates',
      `position=${invalidPosition.join(',')} is not in degrees`,
    );
  }
}
