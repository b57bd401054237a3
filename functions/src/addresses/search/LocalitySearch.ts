import type {Point} from '@sillage/domain/geo/point';
import {orderBy, sumBy} from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import type {Locality} from '../data/loadLocalities';
import type {NameMatch} from './matchName';
import {NameIndex} from './NameIndex';
import type {Query} from './parseQuery';
import {type LocalityCandidate, scoreLocality} from './scoreLocality';

/** In a longer query, a shorter word is not taken for a misspelt or unfinished commune. */
const MIN_INEXACT_LENGTH = 5;
/** A smaller commune needs more than its name, which is often a plain word: "La Tour", "Le Port". */
const MIN_WELL_KNOWN_POPULATION = 5000;

const NO_NAME_MATCH: NameMatch = {
  score: 0,
  matchedWords: [],
  isComplete: false,
  hasStart: false,
  isExact: false,
  hasAllWords: false,
};

function isPlausibleCommune(candidate: LocalityCandidate, query: Query): boolean {
  const {locality, match, postcodeMatch, isInCommunePosition} = candidate;
  const {matchedWords, hasStart, isComplete, isExact} = match;
  if (isInCommunePosition) {
    const matchedLength = sumBy(matchedWords, ({text}) => text.length);
    return isExact || (hasStart && matchedLength >= MIN_INEXACT_LENGTH);
  }
  if (postcodeMatch === 'sameDepartment') {
    return isComplete;
  }
  const isAddress = query.words.some((word) => word.startsStreetName);
  return isExact && (isAddress || locality.population >= MIN_WELL_KNOWN_POPULATION);
}

/** Whether the member may mean this locality, rather than share a word with it by chance. */
function isPlausible(candidate: LocalityCandidate, query: Query): boolean {
  const {locality, match, postcodeMatch, unexplainedWords, isInStreetName} = candidate;
  if (postcodeMatch === 'equal') {
    return true;
  }
  if (isInStreetName) {
    return false;
  }
  if (unexplainedWords.length === 0) {
    return true;
  }
  return locality.kind === 'commune' ? isPlausibleCommune(candidate, query) : match.isExact;
}

/** Ranks communes, areas and stations by name, postcode, population and nearness. */
export class LocalitySearch {
  private readonly nameIndex: NameIndex<Locality>;
  private readonly localitiesByPostcode = new SearchableMap<Locality[]>();

  constructor(localities: Locality[]) {
    this.nameIndex = new NameIndex(orderBy(localities, ['population'], ['desc']), ({name}) => name);
    for (const locality of localities) {
      for (const postcode of locality.postcodes) {
        this.localitiesByPostcode.fetch(postcode, () => []).push(locality);
      }
    }
  }

  /** Best first. */
  findCandidates(query: Query, referencePoint: Point | undefined): LocalityCandidate[] {
    const postcodeGroups = query.postcode
      ? this.localitiesByPostcode.atPrefix(query.postcode).values()
      : [];
    const matches = new Map(
      [...postcodeGroups].flat().map((locality) => [locality, NO_NAME_MATCH]),
    );
    for (const {item, match} of this.nameIndex.findMatches(query.words)) {
      matches.set(item, match);
    }
    return [...matches]
      .map(([locality, match]) => scoreLocality(locality, match, query, referencePoint))
      .filter((candidate) => isPlausible(candidate, query))
      .sort((first, second) => second.score - first.score);
  }
}
