import { resolveLanguage } from './languages';

test.each([
  [['fr', 'en'], 'fr'],
  [['lb', 'de', 'fr'], 'de'],
  [['pt', null], 'en'],
])('the device languages %j resolve to %s', (languageCodes, expectedLanguage) => {
  expect(resolveLanguage(languageCodes)).toBe(expectedLanguage);
});
