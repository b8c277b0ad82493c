import { getName, getNames, registerLocale } from 'i18n-iso-countries';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import { matchSorter, rankings } from 'match-sorter';

[de, en, fr].forEach((localeData) => registerLocale(localeData));

interface CountryOption {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

export function getCountryName(countryCode: string, language: string): string {
  return getName(countryCode, language) ?? countryCode;
}

/** Returns the best match first, or every country in alphabetical order for an empty `query`. */
export function searchCountries(query: string, language: string): CountryOption[] {
  const countries = Object.entries(getNames(language, { select: 'all' })).map(
    ([code, aliases]) => ({ code, name: getCountryName(code, language), aliases }),
  );
  return matchSorter(countries, query.trim(), {
    keys: ['name', 'aliases', 'code'],
    threshold: rankings.CONTAINS,
  });
}
