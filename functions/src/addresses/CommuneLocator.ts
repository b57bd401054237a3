import {type Point, toRadians} from '@sillage/domain/geo/point';
import {minBy} from 'es-toolkit';

import type {Locality} from './data/loadLocalities';

const SEARCH_BAND_DEGREES = 0.15;

/** A city extends further from its centre than a village: 10 times the people, 1.4 times as far. */
const POPULATION_EXPONENT = 0.15;
const MIN_POPULATION = 1000;

function findNearest(localities: Locality[], point: Point): Locality | undefined {
  const longitudeScale = Math.cos(toRadians(point.lat));
  return minBy(localities, ({lat, lon, population}) => {
    const distance = Math.hypot(lat - point.lat, (lon - point.lon) * longitudeScale);
    return distance / Math.max(population, MIN_POPULATION) ** POPULATION_EXPONENT;
  });
}

/** Infers the commune of a point from the centres around it: no boundaries are bundled. */
export class CommuneLocator {
  private readonly arrondissements: Locality[];
  private readonly centres: Locality[];

  constructor(localities: Locality[]) {
    this.arrondissements = localities.filter(({kind}) => kind === 'arrondissement');
    const dividedCities = new Set(this.arrondissements.map(({commune}) => commune));
    this.centres = localities.filter(({kind, commune}) =>
      kind === 'commune' ? !commune.isEstimated && !dividedCities.has(commune) : kind !== 'station',
    );
  }

  /** A commune, an area within one, or an arrondissement in Paris, Lyon and Marseille. */
  findLocality(point: Point): Locality | undefined {
    const bandCentres = this.centres.filter(
      ({lat, lon}) =>
        Math.abs(lat - point.lat) < SEARCH_BAND_DEGREES &&
        Math.abs(lon - point.lon) < SEARCH_BAND_DEGREES,
    );
    const nearest = findNearest(bandCentres, point) ?? findNearest(this.centres, point);
    const arrondissements = this.arrondissements.filter(
      ({commune}) => commune === nearest?.commune,
    );
    return findNearest(arrondissements, point) ?? nearest;
  }
}
