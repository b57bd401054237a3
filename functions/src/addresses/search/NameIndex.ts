import {splitWords} from '@sillage/domain/addresses/splitWords';
import SearchableMap from 'minisearch/SearchableMap';

import {matchName, type NameMatch, type TermHit, type TermHits} from './matchName';
import type {QueryWord} from './parseQuery';
import {isDistinctive, isStopWord} from './vocabulary';

const PREFIX_QUALITY = 0.8;
const TYPO_QUALITY = 0.7;
const RESPACED_QUALITY = 0.9;
const MIN_PREFIX_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;

/** Bounds the cost of a word that starts thousands of names, such as "sa". */
const MAX_ENTRIES_PER_WORD = 600;

interface Entry<Item> {
  item: Item;
  words: string[];
  /** The position in the constructor's `items`. */
  rank: number;
}

function listTranspositions(word: string): string[] {
  return Array.from(
    {length: word.length - 1},
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Finds the names that share words with a query, allowing one typo a word and a last prefix. */
export class NameIndex<Item> {
  private readonly entriesByWord = new SearchableMap<Entry<Item>[]>();
  /** Two adjacent words of a name, joined, so that "lafayette" finds "La Fayette". */
  private readonly entriesByJoinedPair = new Map<string, Entry<Item>[]>();

  /** `items` come most important first: a very common word only finds the first ones. */
  constructor(items: Item[], getName: (item: Item) => string) {
    items.forEach((item, rank) => {
      const entry = {item, words: splitWords(getName(item)), rank};
      entry.words.forEach((word, index) => {
        this.entriesByWord.fetch(word, () => []).push(entry);
        const nextWord = entry.words[index + 1];
        if (nextWord) {
          const entries = this.entriesByJoinedPair.get(word + nextWord) ?? [];
          entries.push(entry);
          this.entriesByJoinedPair.set(word + nextWord, entries);
        }
      });
    });
  }

  findMatches(queryWords: QueryWord[]): {item: Item; match: NameMatch}[] {
    const hits: TermHits = new Map();
    const candidates = new Set<Entry<Item>>();
    const hasDistinctiveWord = queryWords.some(({text}) => isDistinctive(text));

    queryWords.forEach((word, index) => {
      const termHits = this.findTermHits(word, queryWords[index + 1]);
      for (const [term, hit] of termHits) {
        hits.set(term, [...(hits.get(term) ?? []), hit]);
      }
      const terms = [...termHits.keys()].filter(
        (term) => isDistinctive(term) || word.startsStreetName || !hasDistinctiveWord,
      );
      const exactTerms = terms.filter((term) => term === word.text);
      for (const entry of [...this.listEntries(exactTerms), ...this.listEntries(terms)]) {
        candidates.add(entry);
      }
    });
    return [...candidates].flatMap(({item, words}) => {
      const match = matchName(words, hits);
      return match.matchedWords.length > 0 ? [{item, match}] : [];
    });
  }

  /** The indexed terms that `word` can stand for. A better hit overwrites a worse one. */
  private findTermHits(word: QueryWord, nextWord: QueryWord | undefined): Map<string, TermHit> {
    const hits = new Map<string, TermHit>();
    const addHits = (terms: Iterable<string>, quality: number, words = [word]) => {
      for (const term of terms) {
        hits.set(term, {quality, words});
      }
    };
    const isNumber = /^\d/.test(word.text);
    if (!isNumber && isDistinctive(word.text) && word.text.length >= MIN_TYPO_LENGTH) {
      addHits(this.entriesByWord.fuzzyGet(word.text, 1).keys(), TYPO_QUALITY);
      addHits(listTranspositions(word.text), TYPO_QUALITY);
    }
    if (!isNumber && word.isLast && (word.index > 0 || word.text.length >= MIN_PREFIX_LENGTH)) {
      addHits(this.entriesByWord.atPrefix(word.text).keys(), PREFIX_QUALITY);
    }
    const isArticlePair = isStopWord(word.text) && isStopWord(nextWord?.text ?? '');
    if (nextWord && !isArticlePair && this.entriesByWord.has(word.text + nextWord.text)) {
      addHits([word.text + nextWord.text], RESPACED_QUALITY, [word, nextWord]);
    }
    addHits([word.text], 1);
    return hits;
  }

  private listEntries(terms: string[]): Entry<Item>[] {
    return terms
      .flatMap((term) => [
        ...(this.entriesByWord.get(term) ?? []),
        ...(this.entriesByJoinedPair.get(term) ?? []),
      ])
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_ENTRIES_PER_WORD);
  }
}
