import {splitWords} from '@sillage/domain/addresses/splitWords';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {groupBy, memoize, orderBy} from 'es-toolkit';

import type {Locality} from '../data/loadLocalities';
import type {NameMatch} from './matchName';
import {NameIndex} from './NameIndex';
import type {Query, QueryWord} from './parseQuery';
import {isDistinctive, isStopWord} from './vocabulary';

// Scores are on the scale of `NameMatch.score`, where a distinctive word spelt right is worth 1.
const POSTCODE_SCORE = 2;
/** Business ("cedex") postcodes are in no list, but start with the department's code. */
const POSTCODE_DEPARTMENT_SCORE = 1;
const POSTCODE_MISMATCH_SCORE = -1;
const CONTEXT_WORD_SCORE = 0.8;
const COMMUNE_POSITION_SCORE = 0.7;
const EXACT_NAME_SCORE = 0.7;
const STREET_NAME_FACTOR = 0.2;
const POPULATION_DECADE_SCORE = 0.18;
const NEARNESS_SCORE = 0.8;
const NEARNESS_HALF_DISTANCE_KM = 30;
const KIND_SCORES = {commune: 0, arrondissement: 0, area: -0.25, station: -0.1};

const NO_NAME_MATCH: NameMatch = {
  score: 0,
  matchedWords: [],
  isComplete: false,
  hasStart: false,
  isExact: false,
};

export interface LocalityCandidate {
  locality: Locality;
  match: NameMatch;
  score: number;
  /** The query words, articles aside, that are not the locality's name, commune or department. */
  unexplainedWords: QueryWord[];
  /** The name follows a street type, as in "rue de Lyon", so it is probably not the commune. */
  isInStreetName: boolean;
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
  if (postcodes.includes(postcode)) {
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
    (word) => word.text !== 'france' && !isContextWord(locality, word),
  );
  const contextWords = otherWords.filter((word) => isContextWord(locality, word));
  const isInStreetName = match.matchedWords[0]?.startsStreetName ?? false;
  const isInCommunePosition =
    unexplainedWords.length === 0 ||
    (!isInStreetName && match.matchedWords.some((word) => word.isInCommunePosition));
  const isExactName = match.isExact && unexplainedWords.length === 0;

  const score =
    match.score * (isInStreetName ? STREET_NAME_FACTOR : 1) +
    getPostcodeScore(locality, query.postcode) +
    (contextWords.some(({text}) => isDistinctive(text)) ? CONTEXT_WORD_SCORE : 0) +
    (isInCommunePosition ? COMMUNE_POSITION_SCORE : 0) +
    (isExactName ? EXACT_NAME_SCORE : 0) +
    POPULATION_DECADE_SCORE * Math.log10(locality.population + 1) +
    getNearnessScore(locality, referencePoint) +
    KIND_SCORES[locality.kind];
  return {locality, match, score, unexplainedWords, isInStreetName};
}

/** Whether the member may mean this locality, rather than share a word with it by chance. */
function isPlausible(candidate: LocalityCandidate, {postcode}: Query): boolean {
  const {locality, match, unexplainedWords, isInStreetName} = candidate;
  if (unexplainedWords.length === 0 || (postcode && locality.postcodes.includes(postcode))) {
    return true;
  }
  if (locality.kind === 'commune') {
    const isShortenedName =
      match.hasStart && match.matchedWords.some((word) => word.isInCommunePosition);
    return match.isComplete || isShortenedName;
  }
  const isStationNamed = match.matchedWords.some(({text}) => text === 'gare');
  const isInStreet = isInStreetName || match.matchedWords.some((word) => word.startsStreetName);
  return (
    !isInStreet &&
    (locality.kind === 'station' ? isStationNamed && match.isComplete : match.isComplete)
  );
}

/** Ranks communes, areas and stations by name, postcode, population and nearness. */
export class LocalitySearch {
  private readonly nameIndex: NameIndex<Locality>;
  private readonly localitiesByPostcode: Partial<Record<string, {locality: Locality}[]>>;

  constructor(localities: Locality[]) {
    this.nameIndex = new NameIndex(orderBy(localities, ['population'], ['desc']), ({name}) => name);
    this.localitiesByPostcode = groupBy(
      localities.flatMap((locality) => locality.postcodes.map((code) => ({code, locality}))),
      ({code}) => code,
    );
  }

  /** Best first. */
  findCandidates(query: Query, referencePoint: Point | undefined): LocalityCandidate[] {
    const matches = new Map<Locality, NameMatch>();
    for (const {locality} of this.localitiesByPostcode[query.postcode ?? ''] ?? []) {
      matches.set(locality, NO_NAME_MATCH);
    }
    for (const {item, match} of this.nameIndex.findMatches(query.words)) {
      matches.set(item, match);
    }
    return [...matches]
      .map(([locality, match]) => createCandidate(locality, match, query, referencePoint))
      .filter((candidate) => isPlausible(candidate, query))
      .sort((first, second) => second.score - first.score);
  }
}
