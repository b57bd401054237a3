import {splitWords} from '@sillage/domain/addresses/splitWords';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {memoize, orderBy, sumBy} from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import type {Locality} from '../data/loadLocalities';
import type {NameMatch} from './matchName';
import {NameIndex} from './NameIndex';
import type {Query, QueryWord} from './parseQuery';
import {COUNTRY_WORD, isDistinctive, isStopWord} from './vocabulary';

// Scores are on the scale of `NameMatch.score`, where a distinctive word spelt right is worth 1.
const POSTCODE_SCORE = 2;
/** Business ("cedex") postcodes are in no list, but start with the department's code. */
const POSTCODE_DEPARTMENT_SCORE = 1;
const POSTCODE_MISMATCH_SCORE = -1;
const CONTEXT_WORD_SCORE = 0.8;
const COMMUNE_POSITION_SCORE = 0.7;
export const WHOLE_QUERY_SCORE = 0.7;
const EXACT_NAME_SCORE = 0.5;
/** Tells "Les Pujols" from "Pujols". */
const EXACT_ARTICLES_SCORE = 0.3;
const STREET_NAME_FACTOR = 0.2;
const POPULATION_DECADE_SCORE = 0.18;
const NEARNESS_SCORE = 0.8;
const NEARNESS_HALF_DISTANCE_KM = 30;
const KIND_SCORES = {commune: 0, arrondissement: 0, area: -0.25, station: -0.1};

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

export interface LocalityCandidate {
  locality: Locality;
  match: NameMatch;
  score: number;
  /** The query words, articles aside, that are not the locality's name, commune or department. */
  unexplainedWords: QueryWord[];
  /** The name follows a street type, as in "rue de Lyon", so it is probably not the commune. */
  isInStreetName: boolean;
  isInCommunePosition: boolean;
}

const splitContextName = memoize(splitWords);

export function getNearnessScore(point: Point, referencePoint: Point | undefined): number {
  return referencePoint
    ? NEARNESS_SCORE / (1 + getDistanceKm(point, referencePoint) / NEARNESS_HALF_DISTANCE_KM)
    : 0;
}

function getPostcodeScore({postcodes, commune}: Locality, postcode: string | undefined): number {
  if (!postcode) {
    return 0;
  }
  if (postcodes.some((code) => code.startsWith(postcode))) {
    return POSTCODE_SCORE;
  }
  const isSameDepartment = commune.postcodes.some((code) => code.startsWith(postcode.slice(0, 2)));
  return isSameDepartment ? POSTCODE_DEPARTMENT_SCORE : POSTCODE_MISMATCH_SCORE;
}

function isContextWord({kind, commune}: Locality, {text, startsStreetName}: QueryWord): boolean {
  return (
    !startsStreetName &&
    (text === commune.departmentCode.toLowerCase() ||
      splitContextName(commune.departmentName).includes(text) ||
      (kind !== 'commune' && splitContextName(commune.name).includes(text)))
  );
}

/** Text before a street is often a person or a building, so there only a whole name counts. */
function hasCommunePosition({matchedWords, isExact}: NameMatch): boolean {
  const isLeadingName =
    isExact && matchedWords[0]?.index === 0 && matchedWords.some((word) => word.precedesStreet);
  return isLeadingName || matchedWords.some((word) => word.isInCommunePosition);
}

function createCandidate(
  locality: Locality,
  match: NameMatch,
  query: Query,
  referencePoint: Point | undefined,
): LocalityCandidate {
  const otherWords = query.words.filter(
    (word) => !isStopWord(word.text) && !match.matchedWords.includes(word),
  );
  const unexplainedWords = otherWords.filter(
    (word) => word.text !== COUNTRY_WORD && !isContextWord(locality, word),
  );
  const contextWords = otherWords.filter((word) => isContextWord(locality, word));
  const isInStreetName =
    match.matchedWords.find(({text}) => !isStopWord(text))?.startsStreetName ?? false;
  const isInCommunePosition = !isInStreetName && hasCommunePosition(match);
  const isProminent = isInCommunePosition || unexplainedWords.length === 0;
  const isExactName = match.isExact && isProminent;
  const hasExactArticles =
    isExactName && match.hasAllWords && match.matchedWords.length === query.words.length;

  const score =
    match.score * (isInStreetName ? STREET_NAME_FACTOR : 1) +
    getPostcodeScore(locality, query.postcode) +
    (contextWords.some(({text}) => isDistinctive(text)) ? CONTEXT_WORD_SCORE : 0) +
    (isProminent ? COMMUNE_POSITION_SCORE : 0) +
    (unexplainedWords.length === 0 ? WHOLE_QUERY_SCORE : 0) +
    (isExactName ? EXACT_NAME_SCORE : 0) +
    (hasExactArticles ? EXACT_ARTICLES_SCORE : 0) +
    POPULATION_DECADE_SCORE * Math.log10(locality.population + 1) +
    getNearnessScore(locality, referencePoint) +
    KIND_SCORES[locality.kind];
  return {locality, match, score, unexplainedWords, isInStreetName, isInCommunePosition};
}

function isPlausibleCommune(candidate: LocalityCandidate, query: Query): boolean {
  const {locality, match, isInCommunePosition} = candidate;
  const {matchedWords, hasStart, isComplete, isExact} = match;
  if (isInCommunePosition) {
    const matchedLength = sumBy(matchedWords, ({text}) => text.length);
    return isExact || (hasStart && matchedLength >= MIN_INEXACT_LENGTH);
  }
  if (getPostcodeScore(locality, query.postcode) > 0) {
    return isComplete;
  }
  const isAddress = query.words.some((word) => word.startsStreetName);
  return isExact && (isAddress || locality.population >= MIN_WELL_KNOWN_POPULATION);
}

/** Whether the member may mean this locality, rather than share a word with it by chance. */
function isPlausible(candidate: LocalityCandidate, query: Query): boolean {
  const {locality, match, unexplainedWords, isInStreetName} = candidate;
  if (getPostcodeScore(locality, query.postcode) === POSTCODE_SCORE) {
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
      .map(([locality, match]) => createCandidate(locality, match, query, referencePoint))
      .filter((candidate) => isPlausible(candidate, query))
      .sort((first, second) => second.score - first.score);
  }
}
