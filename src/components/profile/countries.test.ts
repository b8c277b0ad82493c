import { searchCountries } from './countries';

test.each([
  [' LUX ', 'en', 'Luxembourg'],
  ['uk', 'en', 'United Kingdom'],
  ['osterr', 'de', 'Österreich'],
  ['suede', 'fr', 'Suède'],
  ['ch', 'fr', 'Suisse'],
])('the best match for "%s" in %s is %s', (query, language, expectedName) => {
  expect(searchCountries(query, language)[0]?.name).toBe(expectedName);
});

test('an empty query lists the countries in alphabetical order', () => {
  const names = searchCountries('', 'de').map(({ name }) => name);

  expect(names.slice(0, 2)).toEqual(['Afghanistan', 'Ägypten']);
});
