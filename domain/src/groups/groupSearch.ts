import {deburr, maxBy, range, uniq} from 'es-toolkit';

import type {Group} from './group';

const KEY_MAX_LENGTH = 20;

/** Each spelling is stored under the other too, so that `St-Étienne` finds `Saint-Étienne`. */
const EQUIVALENT_WORDS = [
  ['saint', 'st'],
  ['sainte', 'ste'],
];

export interface GroupSearch {
  /** The value for the `searchKeys array-contains` filter. */
  queryKey: string;
  /** Every typed word, for `matchesGroupSearch`. */
  words: string[];
}

/** In code points: Firestore rejects half of a surrogate pair. */
function getPrefix(word: string, length: number): string {
  return [...word].slice(0, length).join('');
}

function splitWords(text: string): string[] {
  const words =
    deburr(text.normalize('NFKC'))
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => getPrefix(word, KEY_MAX_LENGTH));
}

function listSpellings(word: string): string[] {
  return EQUIVALENT_WORDS.find((spellings) => spellings.includes(word)) ?? [word];
}

function listPrefixes(word: string): string[] {
  return range(1, [...word].length + 1).map((length) => getPrefix(word, length));
}

/** Every prefix of every word of the name and the area, without case or accents. */
export function getGroupSearchKeys({name, areaLabel}: Pick<Group, 'name' | 'areaLabel'>): string[] {
  return uniq(splitWords(`${name} ${areaLabel}`).flatMap(listSpellings).flatMap(listPrefixes));
}

/**
 * Null when `text` has no letter or digit. A query takes one `array-contains` filter, so it uses
 * the longest word, which is usually the most selective.
 */
export function parseGroupSearch(text: string): GroupSearch | null {
  const words = splitWords(text);
  const queryKey = maxBy(words, (word) => word.length);
  return queryKey ? {queryKey, words} : null;
}

export function matchesGroupSearch(
  {searchKeys}: Pick<Group, 'searchKeys'>,
  {words}: GroupSearch,
): boolean {
  return words.every((word) => searchKeys.includes(word));
}
