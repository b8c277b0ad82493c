import type { Zone } from '../../types/api';
import { isZoneExpired } from '../airspace/activity';
import { memoizeByIdentity } from '../memoize';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** ASCII, Latin-1 and general punctuation, and the modifier letters used as apostrophes. */
const PUNCTUATION = /[!-/:-@[-`{-~\u00a1-\u00bf\u02b9-\u02bf\u2010-\u2027\u2030-\u205e]/g;
/** Letters that Unicode normalization does not decompose. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  þ: 'th',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join('')}]`, 'g');

interface SearchEntry {
  /** The name in each published language. */
  names: string[];
  sourceId: string;
  /** Every searchable word, each with a space before and after it. */
  words: string;
}

const getSearchEntry = memoizeByIdentity((zone: Zone): SearchEntry => {
  const translatedNames = Object.values(zone.translations).flatMap(({ name }) => name ?? []);
  const names = [zone.name, ...translatedNames].map(foldText);
  const sourceId = foldText(zone.sourceId);
  const text = [...names, sourceId].join(' ');
  return {
    names: names.map(separateWords),
    sourceId: separateWords(sourceId),
    // The second form matches a query that omits punctuation, such as "darlon" for "d'Arlon".
    words: ` ${separateWords(`${text} ${text.replace(PUNCTUATION, '')}`)} `,
  };
});

/** Returns the unexpired zones whose names or identifier have every word of `query`, best first. */
export function searchZones(zones: readonly Zone[], query: string, nowMs: number): Zone[] {
  const phrase = separateWords(foldText(query));
  if (phrase === '') return [];
  const queryWords = phrase.split(' ');

  return zones
    .filter((zone) => {
      const { words } = getSearchEntry(zone);
      return queryWords.every((word) => words.includes(word)) && !isZoneExpired(zone, nowMs);
    })
    .map((zone) => ({ zone, rank: getRank(getSearchEntry(zone), phrase, queryWords) }))
    .sort((a, b) => a.rank - b.rank || a.zone.name.length - b.zone.name.length)
    .map(({ zone }) => zone);
}

/** A lower rank is a better match. */
function getRank(entry: SearchEntry, phrase: string, queryWords: string[]): number {
  if (entry.names.includes(phrase) || entry.sourceId === phrase) return 0;
  if (entry.names.some((name) => name.startsWith(`${phrase} `))) return 1;
  if (queryWords.every((word) => entry.words.includes(` ${word} `))) return 2;
  if (entry.names.some((name) => name.startsWith(phrase))) return 3;
  if (queryWords.every((word) => entry.words.includes(` ${word}`))) return 4;
  return 5;
}

/** Removes differences of case, accents and ligatures. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => ASCII_BY_LETTER[letter] ?? letter);
}

function separateWords(text: string): string {
  return text.replace(PUNCTUATION, ' ').replace(/\s+/g, ' ').trim();
}
