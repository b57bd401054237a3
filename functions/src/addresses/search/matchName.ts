import {maxBy, sumBy} from 'es-toolkit';

import type {QueryWord} from './parseQuery';
import {getWordWeight, isDistinctive, isStopWord} from './vocabulary';

const MISSING_WORD_PENALTY = 0.35;
const MAX_MISSING_WEIGHT = 1.5;
/** People shorten a name from its end: "Chamonix", not "Blanc", for Chamonix-Mont-Blanc. */
const MISSING_START_PENALTY = 0.3;
const WORD_ORDER_PENALTY = 0.15;
const TIE_BREAK_SCALE = 0.001;

/** Query words that can stand for an indexed term, with a quality of 1 if they equal it. */
export interface TermHit {
  words: QueryWord[];
  quality: number;
}

type HitLister = (term: string) => TermHit[];

export interface NameMatch {
  score: number;
  /** The query words that the name accounts for, in the name's order. */
  matchedWords: QueryWord[];
  /** Every word of the name, articles aside, is in the query. */
  isComplete: boolean;
  /** The first distinctive word of the name is in the query. */
  hasStart: boolean;
  /** Complete, and without a typo or an unfinished word. */
  isExact: boolean;
  /** Every word of the name, articles included, is in the query. */
  hasAllWords: boolean;
}

/** Assigns query words to the words of a name, from the end, where an address has its commune. */
function alignWords(nameWords: string[], listHits: HitLister): (TermHit | undefined)[] {
  const alignment: (TermHit | undefined)[] = nameWords.map(() => undefined);
  const usedWords = new Set<QueryWord>();
  let nextIndex = Infinity;

  function findBestHit(term: string): TermHit | undefined {
    const freeHits = listHits(term).filter(({words}) => !words.some((word) => usedWords.has(word)));
    return maxBy(freeHits, (hit) => {
      const lastIndex = hit.words.at(-1)?.index ?? 0;
      // Among equal hits, takes the closest one before the word that was assigned last.
      return hit.quality + (lastIndex < nextIndex ? lastIndex * TIE_BREAK_SCALE : 0);
    });
  }

  for (let position = nameWords.length - 1; position >= 0; position--) {
    const word = nameWords[position] ?? '';
    const wordHit = findBestHit(word);
    const pairHit = position > 0 ? findBestHit(nameWords[position - 1] + word) : undefined;
    const isPair = pairHit?.quality === 1 && wordHit?.quality !== 1;
    const hit = isPair ? pairHit : wordHit;
    if (hit) {
      alignment[position] = hit;
      hit.words.forEach((usedWord) => usedWords.add(usedWord));
      nextIndex = hit.words[0]?.index ?? 0;
    }
    if (isPair) {
      position--;
      alignment[position] = hit;
    }
  }
  return alignment;
}

/** An article only counts beside another matched word: a long query has many unrelated ones. */
function dropStrayArticles(
  nameWords: string[],
  alignment: (TermHit | undefined)[],
): (TermHit | undefined)[] {
  const getIndex = (position: number) => alignment[position]?.words[0]?.index ?? NaN;
  return alignment.map((hit, position) => {
    const isAdjacent =
      Math.abs(getIndex(position) - getIndex(position - 1)) <= 1 ||
      Math.abs(getIndex(position + 1) - getIndex(position)) <= 1;
    return isStopWord(nameWords[position] ?? '') && !isAdjacent ? undefined : hit;
  });
}

function countOrderBreaks(matchedWords: QueryWord[]): number {
  return matchedWords.filter((word, position) => {
    const previousWord = matchedWords[position - 1];
    return previousWord !== undefined && word.index !== previousWord.index + 1;
  }).length;
}

export function matchName(nameWords: string[], listHits: HitLister): NameMatch {
  const alignment = dropStrayArticles(nameWords, alignWords(nameWords, listHits));
  const alignedWords = nameWords.map((word, position) => ({word, hit: alignment[position]}));
  const distinctiveWords = alignedWords.filter(({word}) => isDistinctive(word));
  const usedHits = [...new Set(alignment)].filter((hit) => hit !== undefined);
  const matchedWords = usedHits.flatMap(({words}) => words);
  const hasStart = distinctiveWords.length === 0 || distinctiveWords[0]?.hit !== undefined;

  const matchedWeight = sumBy(
    alignedWords,
    ({word, hit}) => getWordWeight(word) * (hit?.quality ?? 0),
  );
  const missingWeight = sumBy(alignedWords, ({word, hit}) => (hit ? 0 : getWordWeight(word)));
  return {
    score:
      matchedWeight -
      MISSING_WORD_PENALTY * Math.min(missingWeight, MAX_MISSING_WEIGHT) -
      WORD_ORDER_PENALTY * countOrderBreaks(matchedWords) -
      (hasStart ? 0 : MISSING_START_PENALTY),
    matchedWords,
    isComplete: alignedWords.every(({word, hit}) => isStopWord(word) || hit),
    hasStart,
    isExact: alignedWords.every(({word, hit}) => isStopWord(word) || hit?.quality === 1),
    hasAllWords: alignedWords.every(({hit}) => hit),
  };
}
