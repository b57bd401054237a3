import {difference} from 'es-toolkit';

import type {CommuneRecord} from '../data/loadCommunes';
import type {StreetRow} from '../data/rows';
import {readStreets} from '../data/streetFiles';
import {findHouse} from './houses';
import type {NameMatch} from './matchName';
import {NameIndex} from './NameIndex';
import type {Query, QueryWord} from './parseQuery';
import {WHOLE_QUERY_SCORE} from './scoreLocality';
import {COUNTRY_WORD, isDistinctive, isStopWord, isStreetType} from './vocabulary';

const MAX_LOADED_COMMUNE_COUNT = 16;
/** A shorter word is more likely an initial or a misspelt "rue" than part of a name. */
const MIN_NAME_WORD_LENGTH = 3;

// A long street has one row per postcode: these pick the right row.
const POSTCODE_SCORE = 0.3;
const HOUSE_NUMBER_SCORE = 0.35;

export interface StreetCandidate {
  commune: CommuneRecord;
  street: StreetRow;
  match: NameMatch;
  score: number;
}

/** "rue Victor" may be Rue Victor Cousin, but "rue Victor Dupont" is another street. */
function isPlausible({isComplete, matchedWords}: NameMatch, words: QueryWord[]): boolean {
  if (isComplete) {
    return true;
  }
  const mainWords = words.filter(({text}) => !isStopWord(text) && text !== COUNTRY_WORD);
  const isMatched = (word: QueryWord | undefined) =>
    word !== undefined && matchedWords.includes(word);
  return !mainWords.some((word, position) => {
    const nextWord = mainWords[position + 1];
    const isWithinName =
      isMatched(mainWords[position - 1]) ||
      (isMatched(nextWord) && !isStreetType(nextWord?.text ?? ''));
    const isNameWord =
      word.startsStreetName ||
      (isDistinctive(word.text) && word.text.length >= MIN_NAME_WORD_LENGTH);
    return isWithinName && isNameWord && !isMatched(word);
  });
}

/** Searches one commune's streets at a time, and keeps the most recently used in memory. */
export class StreetSearch {
  private readonly indexesByCommune = new Map<CommuneRecord, NameIndex<StreetRow>>();

  constructor(private readonly dataDirectory: string) {}

  /** `words` are the query's words without those that name the commune. */
  findCandidates(commune: CommuneRecord, words: QueryWord[], query: Query): StreetCandidate[] {
    if (words.every(({text}) => isStopWord(text))) {
      return [];
    }
    return this.getIndex(commune)
      .findMatches(words)
      .filter(({match}) => isPlausible(match, words))
      .map(({item: street, match}) => {
        const [, postcode, houses] = street;
        const isWholeQuery = difference(words, match.matchedWords).every(
          ({text}) => !isDistinctive(text),
        );
        const score =
          match.score +
          (isWholeQuery ? WHOLE_QUERY_SCORE : 0) +
          (postcode === query.postcode ? POSTCODE_SCORE : 0) +
          (findHouse(houses, query.houseNumber) ? HOUSE_NUMBER_SCORE : 0);
        return {commune, street, match, score};
      });
  }

  private getIndex(commune: CommuneRecord): NameIndex<StreetRow> {
    const index =
      this.indexesByCommune.get(commune) ??
      new NameIndex(readStreets(this.dataDirectory, commune), ([name]) => name);

    // A Map iterates in insertion order, so its first key is the least recently used.
    this.indexesByCommune.delete(commune);
    this.indexesByCommune.set(commune, index);
    const [oldestCommune] = this.indexesByCommune.keys();
    if (oldestCommune && this.indexesByCommune.size > MAX_LOADED_COMMUNE_COUNT) {
      this.indexesByCommune.delete(oldestCommune);
    }
    return index;
  }
}
