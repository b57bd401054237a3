import type {AddressResult} from '@sillage/domain/addresses/address';
import {parseCoordinates} from '@sillage/domain/addresses/parseCoordinates';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {findTerritory} from '@sillage/domain/geo/territories';
import {once} from 'es-toolkit';

import type {AddressDirectory, Commune} from './AddressDirectory';
import {CommuneLocator} from './CommuneLocator';
import {Coverage} from './Coverage';
import {loadLocalities, type Locality} from './data/loadLocalities';
import {AddressSearch} from './search/AddressSearch';
import {toCoordinatesResult} from './search/results';

/** The coverage outline is coarse, and leaves out border towns such as Menton. */
const TOWN_RADIUS_KM = 2.5;

/** Reads `functions/data`. Each part loads on first use, and then stays in memory. */
export class BundledAddressDirectory implements AddressDirectory {
  private readonly getLocalities = once(() => loadLocalities(this.dataDirectory));
  private readonly getCoverage = once(() => new Coverage(this.dataDirectory));
  private readonly getLocator = once(() => new CommuneLocator(this.getLocalities()));
  private readonly getSearch = once(
    () => new AddressSearch(this.getLocalities(), this.dataDirectory),
  );

  constructor(private readonly dataDirectory: string) {}

  async search(query: string, referencePoint?: Point): Promise<AddressResult[]> {
    const point = parseCoordinates(query);
    return point ? this.searchPoint(point) : this.getSearch().search(query, referencePoint);
  }

  async findNearestCommune(point: Point): Promise<Commune | null> {
    const locality = this.findLocality(point);
    if (!locality) {
      return null;
    }
    const {name, lat, lon} = locality.kind === 'arrondissement' ? locality : locality.commune;
    return {name, regionCode: locality.commune.regionCode, lat, lon};
  }

  private findLocality(point: Point): Locality | undefined {
    const locality = findTerritory(point) ? this.getLocator().findLocality(point) : undefined;
    const isInTown = locality !== undefined && getDistanceKm(locality, point) <= TOWN_RADIUS_KM;
    return isInTown || this.getCoverage().containsPoint(point) ? locality : undefined;
  }

  /** GIS tools write the longitude first. No point is in France in both orders. */
  private searchPoint(point: Point): AddressResult[] {
    return [point, {lat: point.lon, lon: point.lat}].flatMap((candidate) => {
      const locality = this.findLocality(candidate);
      return locality ? [toCoordinatesResult(candidate, locality.commune)] : [];
    });
  }
}
