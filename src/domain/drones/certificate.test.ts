import { getRequiredCertificate } from './certificate';

test.each([
  ['C0', 249, 'none'],
  ['C0', 250, 'A1A3'],
  ['C1', 249, 'A1A3'],
  ['C2', 1050, 'A2'],
  ['C3', 9000, 'A1A3'],
  ['C5', 9000, 'specific'],
  ['none', 249, 'none'],
  ['none', 250, 'A1A3'],
  ['none', 25_000, 'specific'],
] as const)('classMark=%s and massG=%d require %s', (classMark, massG, expected) => {
  expect(getRequiredCertificate({ classMark, massG })).toBe(expected);
});
