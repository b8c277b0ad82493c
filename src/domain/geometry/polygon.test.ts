import type { Position, Ring } from '../../types/geometry';
import { createCircleRing } from './circle';
import { findEdgesInBounds, isPositionInPolygon } from './polygon';

test('findEdgesInBounds returns each edge of a ring with several chunks once', () => {
  const ring = createCircleRing([6.13, 49.61], 1000);

  const edges = findEdgesInBounds([ring], [6, 49, 7, 50]);

  expect(edges).toEqual(ring.slice(1).map((end, index) => ({ start: ring[index], end })));
});

test.each<[Position, boolean]>([
  [[0, 0], true],
  [[-2, 0], false],
  [[-2, 1], false],
  [[-2, -1], false],
])('isPositionInPolygon for %j, whose ray passes through a vertex, is %s', (position, expected) => {
  const rhombus: Ring = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ];

  expect(isPositionInPolygon(position, [rhombus])).toBe(expected);
});
