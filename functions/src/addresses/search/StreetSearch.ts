import type {CommuneRecord} from '../data/loadCommunes';
import type {StreetRow} from '../data/rows';
import {readStreets} from '../data/streetFiles';
import {findHouse} from './houses';
import type {NameMatch} from './matchName';
import {NameIndex} from './NameIndex';
import type {Query, QueryWord} from './parseQuery';
import {isDistinctive} from './vocabulary';

const MAX_LOADED_COMMUNE_COUNT = 24;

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
  const isContradicted = matchedWords.some(({index}) =>
    words.some(
      (word) =>
        Math.abs(word.index - index) === 1 &&
        word.index > (matchedWords[0]?.index ?? 0) &&
        isDistinctive(word.text) &&
        !matchedWords.includes(word),
    ),
  );
  return isComplete || !isContradicted;
}

/** Searches one commune's streets at a time, and keeps the most recently used in memory. */
export class StreetSearch {
  private readonly indexesByCommune = new Map<CommuneRecord, NameIndex<StreetRow>>();

  constructor(private readonly dataDirectory: string) {}

  /** `words` are the query's words without those that name the commune. */
  findCandidates(commune: CommuneRecord, words: QueryWord[], query: Query): StreetCandidate[] {
    return this.getIndex(commune)
      .findMatches(words)
      .filter(({match}) => isPlausible(match, words))
      .map(({item: street, match}) => {
        const [, postcode, houses] = street;
        const score =
          match.score +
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
