import { parseHeight } from './height';

test.each([
  ['85', 85],
  [' 85 M ', 85],
  ['85m', 85],
  ['85 mètres', 85],
  ['85,0', 85],
  ['85,5', 86],
  ['120.1', 121],
  ['1 200', 1200],
  ['0', 0],
])('"%s" is %d m', (text, heightM) => {
  expect(parseHeight(text).heightM).toBe(heightM);
});

test.each([
  ['', 'invalid'],
  ['-5', 'invalid'],
  ['280 ft', 'invalid'],
  ['1e2', 'invalid'],
  ['1,200', 'ambiguousSeparator'],
  ['10001', 'outOfRange'],
])('"%s" has the error %s', (text, error) => {
  expect(parseHeight(text).error).toBe(error);
});
