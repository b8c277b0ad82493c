import openApi from '../../server/openapi.json';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

function listEntries(resource: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listEntries(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(resource: object) {
  return listEntries(resource)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(resource: object) {
  return listEntries(resource)
    .flatMap(([key, text]) =>
      (text.match(/{{.+?}}|<.+?>/g) ?? []).map((placeholder) => `${key}: ${placeholder}`),
    )
    .sort();
}

describe.each([
  ['French', fr],
  ['German', de],
])('%s', (_, resource) => {
  test('has the same keys as English', () => {
    expect(listKeys(resource)).toEqual(listKeys(en));
  });

  test('has the same placeholders as English', () => {
    expect(listPlaceholders(resource)).toEqual(listPlaceholders(en));
  });
});

test.each(openApi.components.schemas.ErrorCode.enum)('the error code %s has a message', (code) => {
  expect(en.errors.codes).toHaveProperty(code);
});
