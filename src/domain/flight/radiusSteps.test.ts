import { roundUpToRadiusStep } from './radiusSteps';

test.each([
  [0, 50],
  [100, 100],
  [101, 125],
  [9000, 5000],
])('%i m rounds up to %i m', (distanceM, expectedRadiusM) => {
  expect(roundUpToRadiusStep(distanceM)).toBe(expectedRadiusM);
});
