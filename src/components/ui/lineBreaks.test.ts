import { applyLineBreakRules } from './lineBreaks';

test.each([
  ['Up to 120 m.', 'Up to 120\u00a0m.'],
  ['1 h 30 min', '1\u00a0h 30\u00a0min'],
  ['49.6° N, 6.1° E', '49.6°\u00a0N, 6.1°\u00a0E'],
  ['0.4 km²', '0.4\u00a0km²'],
])('binds the unit in "%s" to its number', (text, expectedText) => {
  expect(applyLineBreakRules(text)).toBe(expectedText);
});

test.each(['2 messages', '3 hélicoptères'])('treats the word in "%s" as no unit', (text) => {
  expect(applyLineBreakRules(text)).toBe(text);
});

test('binds a separator to the preceding word', () => {
  expect(applyLineBreakRules('Heliport · Mini')).toBe('Heliport\u00a0· Mini');
});

test('lets a long email address wrap before its @', () => {
  expect(applyLineBreakRules('flight.operations@example.org')).toBe(
    'flight.operations\u200b@example.org',
  );
});

test.each(['flight.operations@example.org', '49.6° N, 6.1° E'])(
  'leaves "%s" in selectable text unchanged',
  (text) => {
    expect(applyLineBreakRules(text, true)).toBe(text);
  },
);
