import { buildKml, buildKmlPolygon, buildPlacemark } from '../../../dev/fakes/areaFileFactory';
import type { Position } from '../../types/geometry';
import { parseAreaFile, validateFileMetadata } from './areaFile';
import { MAX_AREA_FILE_SIZE_BYTES, MAX_SHAPE_COUNT } from './importLimits';

const OUTLINE: Position[] = [
  [6.1, 49.6],
  [6.2, 49.6],
  [6.2, 49.7],
];
const HOLE: Position[] = [
  [6.17, 49.62],
  [6.18, 49.62],
  [6.18, 49.63],
];
const PROJECTED_OUTLINE: Position[] = [
  [76000, 75000],
  [76500, 75000],
  [76500, 75400],
];
const RING = [...OUTLINE, OUTLINE[0]!];
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const POINT = { type: 'Point', coordinates: [6.1, 49.6] };
const KML_POLYGON = buildKmlPolygon(OUTLINE);
const KML_POINT = '<Point><coordinates>6.1,49.6,0</coordinates></Point>';
const KML_PATH = '<LineString><coordinates>6.1,49.6 6.2,49.6 6.2,49.7</coordinates></LineString>';
const KML_OVERLAY = `<GroundOverlay><LatLonBox><north>49.7</north><south>49.6</south>
  <east>6.2</east><west>6.1</west></LatLonBox></GroundOverlay>`;
const KML = buildKml(buildPlacemark('Quarry', KML_POLYGON));

function buildGeoJson(
  geometry: object | null,
  { crsName = 'urn:ogc:def:crs:OGC:1.3:CRS84', properties = {} } = {},
) {
  return JSON.stringify({
    type: 'FeatureCollection',
    crs: { type: 'name', properties: { name: crsName } },
    features: [{ type: 'Feature', properties, geometry }],
  });
}

function buildPolygonFile(...rings: unknown[]) {
  return buildGeoJson({ type: 'Polygon', coordinates: rings });
}

test.each([
  ['KML with folders and altitudes', KML],
  ['KML with a byte order mark and CRLF', `\uFEFF${KML.replaceAll('\n', '\r\n')}`],
  ['KML with spaces after commas', KML.replaceAll(',', ', ')],
  ['KML with an unclosed ring', KML.replace('49.7,312.5 6.1,49.6,312.5', '49.7,312.5')],
  [
    'KML with a point and an overlay',
    buildKml(KML_OVERLAY, buildPlacemark('Gate', KML_POINT), buildPlacemark('Pit', KML_POLYGON)),
  ],
  ['GeoJSON with a CRS84 member', buildGeoJson(POLYGON)],
  ['GeoJSON in EPSG:4326', buildGeoJson(POLYGON, { crsName: 'urn:ogc:def:crs:EPSG::4326' })],
  ['GeoJSON with a byte order mark', `\uFEFF${buildGeoJson(POLYGON)}`],
  ['a bare geometry', JSON.stringify(POLYGON)],
  ['a bare feature', JSON.stringify({ type: 'Feature', properties: null, geometry: POLYGON })],
  ['a MultiPolygon with one part', buildGeoJson({ type: 'MultiPolygon', coordinates: [[RING]] })],
  ['altitudes', buildPolygonFile(RING.map((vertex) => [...vertex, 300]))],
  ['an unclosed ring', buildPolygonFile(OUTLINE)],
  ['repeated vertices', buildPolygonFile(RING.flatMap((vertex) => [vertex, vertex]))],
])('parses %s', (_, text) => {
  expect(parseAreaFile(text)).toMatchObject([{ outline: OUTLINE, holes: [], partNumber: null }]);
});

test.each([
  [
    'MultiGeometry',
    buildKml(
      buildPlacemark(
        'Quarry',
        `<MultiGeometry>${KML_POINT}${KML_POLYGON.repeat(2)}</MultiGeometry>`,
      ),
    ),
  ],
  [
    'MultiPolygon',
    buildGeoJson(
      { type: 'MultiPolygon', coordinates: [[RING], [RING]] },
      { properties: { name: 'Quarry' } },
    ),
  ],
])('returns a shape for each polygon of a %s', (_, text) => {
  expect(parseAreaFile(text)).toMatchObject([
    { name: 'Quarry', partNumber: 1 },
    { name: 'Quarry', partNumber: 2 },
  ]);
});

test.each([
  [{ Name: ' Quarry ' }, 'Quarry'],
  [{ name: null, NOM: 'Carrière' }, 'Carrière'],
  [{ name: 12 }, '12'],
  [{ fid: 1 }, null],
])('properties=%j gives name=%s', (properties, name) => {
  expect(parseAreaFile(buildGeoJson(POLYGON, { properties }))).toMatchObject([{ name }]);
});

test('finds the outline when a hole is listed first', () => {
  expect(parseAreaFile(buildPolygonFile(HOLE, RING))).toMatchObject([
    { outline: OUTLINE, holes: [HOLE] },
  ]);
});

test.each([
  ['GeoJSON in metres', 'projectedCoordinates', buildPolygonFile(PROJECTED_OUTLINE)],
  [
    'KML in metres',
    'projectedCoordinates',
    buildKml(buildPlacemark('Pit', buildKmlPolygon(PROJECTED_OUTLINE))),
  ],
  ['degrees on another datum', 'unsupportedCrs', buildGeoJson(POLYGON, { crsName: 'EPSG:4230' })],
  ['a KML path', 'noPolygon', buildKml(buildPlacemark('Track', KML_PATH))],
  ['a GeoJSON point', 'noPolygon', buildGeoJson(POINT)],
  ['a null geometry', 'noPolygon', buildGeoJson(null)],
  ['an empty polygon', 'noPolygon', buildPolygonFile()],
  [
    'too many shapes',
    'tooManyShapes',
    buildKml(buildPlacemark('Pit', KML_POLYGON).repeat(MAX_SHAPE_COUNT + 1)),
  ],
  ['a renamed KMZ', 'compressedFile', 'PK\u0003\u0004doc.kml'],
  ['an empty file', 'unsupportedFormat', ''],
  ['GPX', 'unsupportedFormat', '<gpx></gpx>'],
  ['TopoJSON', 'unsupportedFormat', '{"type":"Topology"}'],
  ['truncated KML', 'malformedFile', KML.slice(0, -30)],
  ['truncated GeoJSON', 'malformedFile', buildGeoJson(POLYGON).slice(0, -5)],
  ['a non-numeric KML coordinate', 'malformedFile', KML.replace('49.7', 'x')],
  ['KML with decimal commas', 'malformedFile', KML.replace('6.2,49.7', '6,2,49,7')],
  ['a null GeoJSON coordinate', 'malformedFile', buildPolygonFile([...OUTLINE, [6.1, null]])],
])('rejects %s with code=%s', (_, code, text) => {
  expect(() => parseAreaFile(text)).toThrow(expect.objectContaining({ code }));
});

test.each([
  { name: 'Survey.KMZ', sizeBytes: 100, code: 'compressedFile' },
  { name: 'survey.kml', sizeBytes: MAX_AREA_FILE_SIZE_BYTES + 1, code: 'fileTooLarge' },
])('rejects $name of $sizeBytes bytes with code=$code', ({ code, ...file }) => {
  expect(() => validateFileMetadata(file)).toThrow(expect.objectContaining({ code }));
});

test.each(['SURVEY.KML', 'survey.GeoJSON', 'survey.json', 'survey'])('accepts name=%s', (name) => {
  expect(() => validateFileMetadata({ name, sizeBytes: MAX_AREA_FILE_SIZE_BYTES })).not.toThrow();
});
