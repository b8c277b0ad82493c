import { buildRectangle } from '../../../dev/fakes/zoneFactory';
import { getAreaBounds } from './area';

test('the bounds of a circle at 60° N span twice as much longitude as latitude', () => {
  const bounds = getAreaBounds({ type: 'Circle', center: [10, 60], radiusM: 1115 });

  expect(bounds.map((degrees) => Number(degrees.toFixed(4)))).toEqual([9.98, 59.99, 10.02, 60.01]);
});

test('the bounds of a polygon enclose its vertices', () => {
  expect(getAreaBounds(buildRectangle([6.1, 49.6, 6.2, 49.7]))).toEqual([6.1, 49.6, 6.2, 49.7]);
});
