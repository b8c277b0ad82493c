import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import type { Ring } from '../../../types/geometry';
import type { MapPolygon } from '../../map';
import { PolygonShape, PolylineShape } from './Shapes';

jest.mock('react-native-maps', () => ({ Polygon: 'Polygon', Polyline: 'Polyline' }));

function createTriangle(west: number, south: number, sizeDeg: number): Ring {
  return [
    [west, south],
    [west + sizeDeg, south],
    [west, south + sizeDeg],
    [west, south],
  ];
}

const EXTERIOR = createTriangle(6, 49, 1);
const POLYGON: MapPolygon = {
  key: 'zone',
  rings: [EXTERIOR, createTriangle(6.1, 49.1, 0.1)],
  strokeColor: '#FF0000',
  strokeWidthPx: 2,
  fillColor: '#FF000020',
  zIndex: 1,
};

afterEach(() => jest.restoreAllMocks());

test('draws the first ring as the exterior and the others as holes', () => {
  render(<PolygonShape shape={POLYGON} />);

  expect(screen.root.props.coordinates[0]).toEqual({ latitude: 49, longitude: 6 });
  expect(screen.root.props.holes[0][0]).toEqual({ latitude: 49.1, longitude: 6.1 });
});

test('leaves taps on a polygon to the map', () => {
  render(<PolygonShape shape={POLYGON} />);

  expect(screen.root).toHaveProp('tappable', false);
});

test('reuses the coordinates while the rings are unchanged', () => {
  render(<PolygonShape shape={POLYGON} />);
  const { coordinates } = screen.root.props;

  screen.rerender(<PolygonShape shape={{ ...POLYGON, strokeWidthPx: 3 }} />);

  expect(screen.root.props.coordinates).toBe(coordinates);
});

test.each([
  ['ios', [5, 5]],
  ['android', [15, 15]],
] as const)('draws each unfilled ring on %s as a polyline with dashes %p', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  render(<PolygonShape shape={{ ...POLYGON, fillColor: null }} />);

  const expectedRing = { type: 'Polyline', props: { lineCap: 'butt', lineDashPattern: expected } };
  expect(screen.toJSON()).toMatchObject([expectedRing, expectedRing]);
});

test('draws a polyline through its positions', () => {
  render(<PolylineShape shape={{ ...POLYGON, positions: EXTERIOR.slice(0, 2) }} />);

  expect(screen.root).toHaveProp('coordinates', [
    { latitude: 49, longitude: 6 },
    { latitude: 49, longitude: 7 },
  ]);
});
