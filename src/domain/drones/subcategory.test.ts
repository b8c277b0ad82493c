import { findExceededMassLimitG, getSubcategory } from './subcategory';

test.each([
  ['C0', 249, 'A1'],
  ['C1', 899, 'A1'],
  ['C2', 200, 'A2'],
  ['C2', 3_999, 'A2'],
  ['C3', 24_999, 'A3'],
  ['C4', 800, 'A3'],
  ['C5', 6_000, 'specific'],
  ['C6', 1_600, 'specific'],
  ['none', 249, 'A1'],
  ['none', 250, 'A3'],
  ['none', 24_999, 'A3'],
  ['none', 25_000, 'specific'],
] as const)('class %s at %i g allows %s', (classMark, massG, expected) => {
  expect(getSubcategory({ classMark, massG })).toBe(expected);
});

test.each([
  ['C0', 250, 'A3'],
  ['C1', 900, 'A3'],
  ['C2', 4_000, 'A3'],
  ['C3', 25_000, 'specific'],
  ['C0', 25_000, 'specific'],
] as const)('class %s contradicted by %i g gives the stricter %s', (classMark, massG, expected) => {
  expect(getSubcategory({ classMark, massG })).toBe(expected);
});

test.each([
  ['C0', 249, null],
  ['C0', 250, 250],
  ['C1', 899, null],
  ['C1', 900, 900],
  ['C2', 4_000, 4_000],
  ['C4', 25_000, 25_000],
  ['C6', 25_000, 25_000],
  ['none', 40_000, null],
] as const)('the exceeded limit of class %s at %i g is %s', (classMark, massG, expected) => {
  expect(findExceededMassLimitG({ classMark, massG })).toBe(expected);
});
