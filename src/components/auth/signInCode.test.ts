import { parseCodeInput } from './signInCode';

test.each([
  ['a typed digit', '482', '48', '482'],
  ['a deleted digit', '48291', '482917', '48291'],
  ['a typed letter', '48a', '48', '48'],
  ['a seventh digit', '4829175', '482917', '482917'],
  ['a pasted code with a space', '482 917', '', '482917'],
  ['a pasted sentence', 'Valid for 10 minutes: 482-917.', '', '482917'],
  ['a code pasted after a wrong code', '111111482 917', '111111', '482917'],
  ['an autofill over its first digits', '482917', '48', '482917'],
])('parseCodeInput handles %s', (_, text, previousDigits, expectedDigits) => {
  expect(parseCodeInput(text, previousDigits)).toBe(expectedDigits);
});
