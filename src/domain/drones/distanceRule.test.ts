import { getDistanceRule } from './distanceRule';

test.each([
  ['C0', 249, 'C0'],
  ['C0', 250, 'A3'],
  ['C1', 249, 'C1'],
  ['C2', 915, 'A2'],
  ['C5', 6_000, 'specific'],
  ['none', 249, 'unmarkedA1'],
] as const)('class %s at %i g has the distance rule %s', (classMark, massG, expected) => {
  expect(getDistanceRule({ classMark, massG })).toBe(expected);
});
