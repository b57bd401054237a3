import type {AddressResult} from '@sillage/domain/addresses/address';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {difference, isSubset, orderBy, sortBy, uniq, uniqBy} from 'es-toolkit';

import type {CommuneRecord} from '../data/loadCommunes';
import type {Locality} from '../data/loadLocalities';
import {LocalitySearch} from './LocalitySearch';
import {parseQuery, type Query, type QueryWord} from './parseQuery';
import {toLocalityResult, toStreetResult} from './results';
import {getNearnessScore, type LocalityCandidate} from './scoreLocality';
import {type StreetCandidate, StreetSearch} from './StreetSearch';
import {isStopWord} from './vocabulary';

const MAX_RESULT_COUNT = 8;
/** A result further than this below the best one is noise. */
const MAX_SCORE_GAP = 2;
const MAX_PARTIAL_SCORE_GAP = 0.8;

const NAMED_COMMUNE_COUNT = 3;
const NEARBY_COMMUNE_COUNT = 4;
const NEARBY_RADIUS_DEGREES = 0.1;
const LARGEST_COMMUNE_COUNT = 3;
/** Stands for the commune's score when the query names a street alone. */
const UNNAMED_COMMUNE_SCORE = 1.2;

function isFullyExplained({unexplainedWords}: LocalityCandidate): boolean {
  return unexplainedWords.length === 0;
}

/** A partial match is labelled with the whole query, so it must score close to the best one. */
function selectLocalities(candidates: LocalityCandidate[]): LocalityCandidate[] {
  const [best] = candidates;
  return candidates.filter(
    (candidate) =>
      isFullyExplained(candidate) ||
      (best && !isFullyExplained(best) && candidate.score >= best.score - MAX_PARTIAL_SCORE_GAP),
  );
}

/**
 * The words that a street must account for if its commune is not named: the start of the street's
 * name, and any commune. "rue de la Gare Domont" is in Domont, whatever streets Paris has.
 */
function listRequiredWords(query: Query, localities: LocalityCandidate[]): QueryWord[] {
  const streetWords = query.words.filter((word) => word.startsStreetName).slice(-1);
  const communeWords = localities
    .filter(({match, isInCommunePosition}) => match.isExact && isInCommunePosition)
    .flatMap(({match}) => match.matchedWords);
  return [...streetWords, ...communeWords].filter(({text}) => !isStopWord(text));
}

/** Resolves a typed address to localities, then to streets within the likely communes. */
export class AddressSearch {
  private readonly localitySearch: LocalitySearch;
  private readonly streetSearch: StreetSearch;
  /** Most populous first. */
  private readonly communesWithStreets: CommuneRecord[];

  constructor(localities: Locality[], dataDirectory: string) {
    this.localitySearch = new LocalitySearch(localities);
    this.streetSearch = new StreetSearch(dataDirectory);
    const communes = uniq(localities.map(({commune}) => commune)).filter(
      ({hasStreets}) => hasStreets,
    );
    this.communesWithStreets = orderBy(communes, ['population'], ['desc']);
  }

  search(text: string, referencePoint: Point | undefined): AddressResult[] {
    const query = parseQuery(text);
    const allLocalities = this.localitySearch.findCandidates(query, referencePoint);
    const localities = selectLocalities(allLocalities);
    const [bestLocality] = localities;
    const isLocalityName =
      bestLocality?.match.isExact &&
      isFullyExplained(bestLocality) &&
      bestLocality.locality.kind !== 'area';
    const streets = isLocalityName
      ? []
      : [
          ...this.findStreetsInNamedCommunes(query, allLocalities),
          ...this.findStreetsInOtherCommunes(query, allLocalities, referencePoint),
        ];

    const candidates = [...localities, ...streets].sort(
      (first, second) => second.score - first.score,
    );
    const minScore = (candidates[0]?.score ?? 0) - MAX_SCORE_GAP;
    // Twice the final count, since rows of one street can give the same result.
    const results = candidates
      .filter(({score}) => score >= minScore)
      .slice(0, 2 * MAX_RESULT_COUNT)
      .map((candidate) =>
        'street' in candidate
          ? toStreetResult(candidate, query)
          : toLocalityResult(candidate, query),
      );
    return uniqBy(results, ({label, context}) => `${label} ${context}`).slice(0, MAX_RESULT_COUNT);
  }

  private findStreetsInNamedCommunes(
    query: Query,
    localities: LocalityCandidate[],
  ): StreetCandidate[] {
    const exactMatches = localities.filter(({match}) => match.isExact);
    return uniqBy(
      [...selectLocalities(localities), ...exactMatches],
      ({locality}) => locality.commune,
    )
      .slice(0, NAMED_COMMUNE_COUNT)
      .filter(({locality}) => locality.commune.hasStreets)
      .flatMap(({locality, match, score, isInStreetName}) => {
        const words = isInStreetName ? query.words : difference(query.words, match.matchedWords);
        return this.streetSearch
          .findCandidates(locality.commune, words, query)
          .map((street) => ({...street, score: street.score + score}));
      });
  }

  /** For a street without its commune: looks around the member, then in the largest cities. */
  private findStreetsInOtherCommunes(
    query: Query,
    localities: LocalityCandidate[],
    referencePoint: Point | undefined,
  ): StreetCandidate[] {
    if (query.postcode && localities.length > 0) {
      return [];
    }
    const requiredWords = listRequiredWords(query, localities);
    const isCommuneName = localities.some(
      (candidate) =>
        candidate.locality.kind === 'commune' &&
        candidate.match.isComplete &&
        isFullyExplained(candidate),
    );
    const communes = uniq([
      ...(referencePoint ? this.listNearbyCommunes(referencePoint) : []),
      ...(isCommuneName ? [] : this.communesWithStreets.slice(0, LARGEST_COMMUNE_COUNT)),
    ]);
    return communes.flatMap((commune) => {
      const communeScore = UNNAMED_COMMUNE_SCORE + getNearnessScore(commune, referencePoint);
      return this.streetSearch
        .findCandidates(commune, query.words, query)
        .filter(({match}) => isSubset(match.matchedWords, requiredWords))
        .map((street) => ({...street, score: street.score + communeScore}));
    });
  }

  private listNearbyCommunes(point: Point): CommuneRecord[] {
    const communes = this.communesWithStreets.filter(
      ({lat, lon}) => Math.hypot(lat - point.lat, lon - point.lon) < NEARBY_RADIUS_DEGREES,
    );
    return sortBy(communes, [(commune) => getDistanceKm(commune, point)]).slice(
      0,
      NEARBY_COMMUNE_COUNT,
    );
  }
}
