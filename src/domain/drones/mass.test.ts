import { MASS_LIMITS_G, parseMass } from './mass';

test.each([
  ['895', 895],
  ['895 g', 895],
  [' 895G ', 895],
  ['0,9 kg', 900],
  ['.9kg', 900],
  ['4 KG', 4_000],
  ['1.001 kg', 1_001],
  ['1,250 kg', 1_250],
  ['1 250', 1_250],
  ['1\u202f250 g', 1_250],
  ['1’250', 1_250],
  ['249,5 g', 249],
  [String(MASS_LIMITS_G.maximum), MASS_LIMITS_G.maximum],
])('%j is %i g', (text, expected) => {
  expect(parseMass(text)).toEqual({ massG: expected, error: null });
});

test.each([
  ['1.250', 'ambiguousSeparator'],
  ['1,250', 'ambiguousSeparator'],
  ['1.250 g', 'ambiguousSeparator'],
  ['0,9', 'missingUnit'],
  ['0.895', 'missingUnit'],
  ['6.3', 'missingUnit'],
  ['0', 'outOfRange'],
  [String(MASS_LIMITS_G.maximum + 1), 'outOfRange'],
  ['', 'invalid'],
  ['kg', 'invalid'],
  ['-5', 'invalid'],
  ['2 lb', 'invalid'],
  ['12 50', 'invalid'],
  ['1e3', 'invalid'],
])('%j is refused as %s', (text, expected) => {
  expect(parseMass(text)).toEqual({ massG: null, error: expected });
});
