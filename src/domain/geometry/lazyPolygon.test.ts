import { buildRectangle } from '../../../dev/fakes/zoneFactory';
import type { Volume } from '../../types/api';
import { getDestination } from './distance';
import { deserializePolygon, getGeometryBounds, serializePolygon } from './lazyPolygon';

const RECTANGLE = buildRectangle([6, 49, 7, 50], [6.1, 49.1, 6.123456789, 49.2]);
const LARGE_RING = Array.from({ length: 361 }, (_, index) => getDestination([6, 49], 1000, index));

function restorePolygon(polygon: Volume['geometry']) {
  return deserializePolygon(JSON.parse(JSON.stringify(serializePolygon(polygon))), jest.fn());
}

afterEach(() => jest.restoreAllMocks());

test.each<[string, Volume['geometry']]>([
  ['small', RECTANGLE],
  ['large', { type: 'Polygon', coordinates: [LARGE_RING] }],
])('a %s polygon is unchanged after two saves', (_, polygon) => {
  expect(restorePolygon(restorePolygon(polygon))).toEqual(polygon);
});

test('a restored polygon has the bounds of its coordinates', () => {
  expect(getGeometryBounds(restorePolygon(RECTANGLE))).toEqual([6, 49, 7, 50]);
});

test.each([getGeometryBounds, serializePolygon])(
  '%p does not parse the coordinates',
  (operation) => {
    const polygon = restorePolygon(RECTANGLE);
    const parseSpy = jest.spyOn(JSON, 'parse');

    operation(polygon);

    expect(parseSpy).not.toHaveBeenCalled();
  },
);

test('the coordinates keep their identity, by which derived values are cached', () => {
  const polygon = restorePolygon(RECTANGLE);
  const rings = polygon.coordinates;

  expect(polygon.coordinates).toBe(rings);
});

test.each([
  ['invalid JSON', '[[[', '[[?'],
  ['a changed digit', '6.123456789', '6.123457789'],
  ['a split number', '6.123456789', '6,123456789'],
  ['a missing field', 'coordinatesJson', 'other'],
])('coordinates with %s are reported as corrupt on first use', (_, text, replacement) => {
  const json = JSON.stringify(serializePolygon(RECTANGLE)).replace(text, replacement);
  const onCorrupt = jest.fn();

  const { coordinates } = deserializePolygon(JSON.parse(json), onCorrupt);

  expect(coordinates).toEqual(buildRectangle([6, 49, 7, 50]).coordinates);
  expect(onCorrupt).toHaveBeenCalledTimes(1);
});
