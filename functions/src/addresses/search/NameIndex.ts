import {splitWords} from '@sillage/domain/addresses/splitWords';
import {compact, memoize} from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import {matchName, type NameMatch, type TermHit} from './matchName';
import type {QueryWord} from './parseQuery';
import {isDistinctive, isStopWord} from './vocabulary';

const PREFIX_QUALITY = 0.8;
const TYPO_QUALITY = 0.7;
const RESPACED_QUALITY = 0.9;
const MIN_PREFIX_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;

/** Bounds the cost of a word that starts thousands of names, such as "sa". */
const MAX_ENTRIES_PER_WORD = 200;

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

/** Starts from `[entry]`: most terms have one entry, and a first `push` allocates 17 slots. */
function addEntry<Value>(
  entriesByTerm: Map<string, Value[]> | SearchableMap<Value[]>,
  term: string,
  entry: Value,
): void {
  const entries = entriesByTerm.get(term);
  if (entries) {
    entries.push(entry);
  } else {
    entriesByTerm.set(term, [entry]);
  }
}

function isNumber({text}: QueryWord): boolean {
  return /^\d/.test(text);
}

/** The words to look up. "rue" and "de" are in too many names, unless there is nothing else. */
function selectKeyWords(words: QueryWord[]): QueryWord[] {
  const isRare = ({text, startsStreetName}: QueryWord) =>
    startsStreetName || (isDistinctive(text) && text.length >= MIN_PREFIX_LENGTH);
  const isUsed = words.some(isRare) ? isRare : ({text}: QueryWord) => !isStopWord(text);
  return words.filter((word) => isUsed(word) || word.isLast);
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
        addEntry(this.entriesByWord, word, entry);
        const nextWord = entry.words[index + 1];
        if (nextWord) {
          addEntry(this.entriesByJoinedPair, word + nextWord, entry);
        }
      });
    });
  }

  findMatches(queryWords: QueryWord[]): {item: Item; match: NameMatch}[] {
    const hitsByWord = queryWords.map((word, index) =>
      this.findTermHits(word, queryWords[index + 1]),
    );
    const unfinishedWord = queryWords.find((word) => word.isLast && !isNumber(word));
    const listHits = memoize((term: string): TermHit[] => {
      const hits = compact(hitsByWord.map((hitsByTerm) => hitsByTerm.get(term)));
      return unfinishedWord && term.startsWith(unfinishedWord.text)
        ? [...hits, {quality: PREFIX_QUALITY, words: [unfinishedWord]}]
        : hits;
    });

    const keyWords = selectKeyWords(queryWords);
    const candidates = new Set(
      keyWords.flatMap((word) => {
        const similarTerms = [
          ...(hitsByWord[queryWords.indexOf(word)]?.keys() ?? []),
          ...(word === unfinishedWord ? this.listCompletions(word) : []),
        ];
        return [...this.listEntries([word.text]), ...this.listEntries(similarTerms)];
      }),
    );
    return [...candidates].flatMap(({item, words}) => {
      const match = matchName(words, listHits);
      return match.matchedWords.length > 0 ? [{item, match}] : [];
    });
  }

  /** The terms that `word` can stand for, completions aside. A better hit overwrites a worse one. */
  private findTermHits(word: QueryWord, nextWord: QueryWord | undefined): Map<string, TermHit> {
    const hits = new Map<string, TermHit>();
    if (!isNumber(word) && isDistinctive(word.text) && word.text.length >= MIN_TYPO_LENGTH) {
      const terms = [
        ...this.entriesByWord.fuzzyGet(word.text, 1).keys(),
        ...listTranspositions(word.text),
      ];
      terms.forEach((term) => hits.set(term, {quality: TYPO_QUALITY, words: [word]}));
    }
    if (nextWord && !(isStopWord(word.text) && isStopWord(nextWord.text))) {
      const joinedTerm = word.text + nextWord.text;
      if (this.entriesByWord.has(joinedTerm)) {
        hits.set(joinedTerm, {quality: RESPACED_QUALITY, words: [word, nextWord]});
      }
    }
    return hits.set(word.text, {quality: 1, words: [word]});
  }

  private listCompletions({text}: QueryWord): Iterable<string> {
    return text.length >= MIN_PREFIX_LENGTH ? this.entriesByWord.atPrefix(text).keys() : [];
  }

  private listEntries(terms: string[]): Entry<Item>[] {
    return terms
      .flatMap((term) => [this.entriesByWord.get(term), this.entriesByJoinedPair.get(term)])
      .flatMap((entries) => entries?.slice(0, MAX_ENTRIES_PER_WORD) ?? [])
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_ENTRIES_PER_WORD);
  }
}
