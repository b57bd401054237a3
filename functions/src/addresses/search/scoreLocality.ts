import {splitWords} from '@sillage/domain/addresses/splitWords';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {memoize} from 'es-toolkit';

import type {Locality} from '../data/loadLocalities';
import type {NameMatch} from './matchName';
import type {Query, QueryWord} from './parseQuery';
import {COUNTRY_WORD, isDistinctive, isStopWord} from './vocabulary';

// Scores are on the scale of `NameMatch.score`, where a distinctive word spelt right is worth 1.
const POSTCODE_SCORES = {absent: 0, equal: 2, sameDepartment: 1, different: -1};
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

type PostcodeMatch = keyof typeof POSTCODE_SCORES;

export interface LocalityCandidate {
  locality: Locality;
  match: NameMatch;
  postcodeMatch: PostcodeMatch;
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

/** Business ("cedex") postcodes are in no list, but start with the department's code. */
function matchPostcode({postcodes, commune}: Locality, {postcode}: Query): PostcodeMatch {
  if (!postcode) {
    return 'absent';
  }
  if (postcodes.some((code) => code.startsWith(postcode))) {
    return 'equal';
  }
  const isSameDepartment = commune.postcodes.some((code) => code.startsWith(postcode.slice(0, 2)));
  return isSameDepartment ? 'sameDepartment' : 'different';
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

export function scoreLocality(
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

  const postcodeMatch = matchPostcode(locality, query);

  const score =
    match.score * (isInStreetName ? STREET_NAME_FACTOR : 1) +
    POSTCODE_SCORES[postcodeMatch] +
    (contextWords.some(({text}) => isDistinctive(text)) ? CONTEXT_WORD_SCORE : 0) +
    (isProminent ? COMMUNE_POSITION_SCORE : 0) +
    (unexplainedWords.length === 0 ? WHOLE_QUERY_SCORE : 0) +
    (isExactName ? EXACT_NAME_SCORE : 0) +
    (hasExactArticles ? EXACT_ARTICLES_SCORE : 0) +
    POPULATION_DECADE_SCORE * Math.log10(locality.population + 1) +
    getNearnessScore(locality, referencePoint) +
    KIND_SCORES[locality.kind];
  return {
    locality,
    match,
    postcodeMatch,
    score,
    unexplainedWords,
    isInStreetName,
    isInCommunePosition,
  };
}
