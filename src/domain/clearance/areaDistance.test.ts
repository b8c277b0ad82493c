import type { Area } from '../../types/api';
import type { Position } from '../../types/geometry';
import { getDestination } from '../geometry/distance';
import { getAreaDistanceM } from './areaDistance';

const CIRCLE: Area = { type: 'Circle', center: [6.1, 49.6], radiusM: 300 };
const RECTANGLE: Area = {
  type: 'Polygon',
  coordinates: [
    [
      [6.1, 49.6],
      [6.11, 49.6],
      [6.11, 49.61],
      [6.1, 49.61],
      [6.1, 49.6],
    ],
  ],
};

test.each<[string, number, Area, Position]>([
  ['inside a circle', 0, CIRCLE, getDestination([6.1, 49.6], 299, 90)],
  ['outside a circle', 2000, CIRCLE, getDestination([6.1, 49.6], 2300, 90)],
  ['inside a polygon', 0, RECTANGLE, [6.105, 49.605]],
  ['beside an edge', 150, RECTANGLE, getDestination([6.105, 49.6], 150, 180)],
  ['beyond a vertex', 150, RECTANGLE, getDestination([6.1, 49.6], 150, 225)],
])('a position %s is %d m from the area', (_name, expectedDistanceM, area, position) => {
  expect(getAreaDistanceM(area, position)).toBeCloseTo(expectedDistanceM, 1);
});
