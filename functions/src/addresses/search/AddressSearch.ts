import type {AddressResult} from '@sillage/domain/addresses/address';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {orderBy, sortBy, uniq, uniqBy} from 'es-toolkit';

import type {CommuneRecord} from '../data/loadCommunes';
import type {Locality} from '../data/loadLocalities';
import {getNearnessScore, type LocalityCandidate, LocalitySearch} from './LocalitySearch';
import {parseQuery, type Query} from './parseQuery';
import {toLocalityResult, toStreetResult} from './results';
import {type StreetCandidate, StreetSearch} from './StreetSearch';

const MAX_RESULT_COUNT = 8;
/** A result further than this below the best one is noise. */
const MAX_SCORE_GAP = 1.8;

const NAMED_COMMUNE_COUNT = 3;
const NEARBY_COMMUNE_COUNT = 4;
const NEARBY_LATITUDE_DEGREES = 0.1;
const LARGEST_COMMUNE_COUNT = 3;
/** Stands for the commune's score when the query names a street alone. */
const UNNAMED_COMMUNE_SCORE = 1.2;

/** Resolves a typed address to localities, then to streets within the likely communes. */
export class AddressSearch {
  private readonly localitySearch: LocalitySearch;
  private readonly streetSearch: StreetSearch;
  /** Most populous first. */
  private readonly communesWithStreets: CommuneRecord[];

  constructor(localities: Locality[], dataDirectory: string) {
    this.localitySearch = new LocalitySearch(localities);
    this.streetSearch = new StreetSearch(dataDirectory);
    const communes = uniq(localities.map(({commune}) => commune)).filter((c) => c.hasStreets);
    this.communesWithStreets = orderBy(communes, ['population'], ['desc']);
  }

  search(text: string, referencePoint: Point | undefined): AddressResult[] {
    const query = parseQuery(text);
    const localities = this.localitySearch.findCandidates(query, referencePoint);
    const namedLocalities = localities.filter(
      ({isInStreetName, locality}) =>
        !isInStreetName || locality.postcodes.includes(query.postcode ?? ''),
    );
    const [bestLocality] = namedLocalities;
    const isLocalityQuery = bestLocality?.unexplainedWords.length === 0;

    const candidates = isLocalityQuery
      ? namedLocalities.filter(({unexplainedWords}) => unexplainedWords.length === 0)
      : [
          ...namedLocalities,
          ...this.findStreetsInNamedCommunes(query, namedLocalities),
          ...this.findStreetsInOtherCommunes(query, bestLocality, referencePoint),
        ].sort((first, second) => second.score - first.score);

    const minScore = (candidates[0]?.score ?? 0) - MAX_SCORE_GAP;
    const results = candidates
      .slice(0, MAX_RESULT_COUNT * 2)
      .filter(({score}) => score >= minScore)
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
    return uniqBy(localities, ({locality}) => locality.commune)
      .slice(0, NAMED_COMMUNE_COUNT)
      .filter(({locality}) => locality.commune.hasStreets)
      .flatMap(({locality, match, score}) => {
        const words = query.words.filter((word) => !match.matchedWords.includes(word));
        return this.streetSearch
          .findCandidates(locality.commune, words, query)
          .map((street) => ({...street, score: street.score + score}));
      });
  }

  /** For a street without its commune: looks around the member, then in the largest cities. */
  private findStreetsInOtherCommunes(
    query: Query,
    bestLocality: LocalityCandidate | undefined,
    referencePoint: Point | undefined,
  ): StreetCandidate[] {
    if (query.postcode && bestLocality) {
      return [];
    }
    // "rue de la Gare Domont" is in Domont, unless the street's own name accounts for "Domont".
    const communeWords = bestLocality?.match.isExact ? bestLocality.match.matchedWords : [];
    const communes = uniq([
      ...(referencePoint ? this.listNearbyCommunes(referencePoint) : []),
      ...this.communesWithStreets.slice(0, LARGEST_COMMUNE_COUNT),
    ]);
    return communes.flatMap((commune) => {
      const communeScore = UNNAMED_COMMUNE_SCORE + getNearnessScore(commune, referencePoint);
      return this.streetSearch
        .findCandidates(commune, query.words, query)
        .filter(({match}) => communeWords.every((word) => match.matchedWords.includes(word)))
        .map((street) => ({...street, score: street.score + communeScore}));
    });
  }

  private listNearbyCommunes(point: Point): CommuneRecord[] {
    const communes = this.communesWithStreets.filter(
      ({lat, lon}) => Math.hypot(lat - point.lat, lon - point.lon) < NEARBY_LATITUDE_DEGREES,
    );
    return sortBy(communes, [(commune) => getDistanceKm(commune, point)]).slice(
      0,
      NEARBY_COMMUNE_COUNT,
    );
  }
}
