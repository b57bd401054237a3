import type {Point} from '@sillage/domain/geo/point';

import type {Locality} from './data/loadLocalities';
import {findNearestCentre} from './findNearestCentre';

const SEARCH_BAND_DEGREES = 0.15;

/** Infers the commune of a point from the centres around it: no boundaries are bundled. */
export class CommuneLocator {
  private readonly arrondissements: Locality[];
  private readonly centres: Locality[];

  constructor(localities: Locality[]) {
    this.arrondissements = localities.filter(({kind}) => kind === 'arrondissement');
    const dividedCities = new Set(this.arrondissements.map(({commune}) => commune));
    this.centres = localities.filter(({kind, commune, population}) =>
      kind === 'commune'
        ? !commune.isEstimated && !dividedCities.has(commune)
        : kind !== 'station' && population > 0,
    );
  }

  /** A commune, an area within one, or an arrondissement in Paris, Lyon and Marseille. */
  findLocality(point: Point): Locality | undefined {
    const bandCentres = this.centres.filter(
      ({lat, lon}) =>
        Math.abs(lat - point.lat) < SEARCH_BAND_DEGREES &&
        Math.abs(lon - point.lon) < SEARCH_BAND_DEGREES,
    );
    const nearest = findNearestCentre(bandCentres, point) ?? findNearestCentre(this.centres, point);
    const arrondissements = this.arrondissements.filter(
      ({commune}) => commune === nearest?.commune,
    );
    return findNearestCentre(arrondissements, point) ?? nearest;
  }
}
