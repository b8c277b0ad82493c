import type { Position } from '../../types/geometry';
import { createCircleRing } from './circle';
import { getDistanceM } from './distance';

const CENTER: Position = [55.45, -20.88];

test('createCircleRing returns a closed ring', () => {
  const ring = createCircleRing(CENTER, 300);

  expect(ring.at(-1)).toEqual(ring[0]);
});

test('createCircleRing puts every vertex at radiusM from the center', () => {
  const distancesM = createCircleRing(CENTER, 300).map((vertex) => getDistanceM(CENTER, vertex));

  expect(new Set(distancesM.map(Math.round))).toEqual(new Set([300]));
});
