import type {AddressResult, Precision} from '@sillage/domain/addresses/address';
import type {Point} from '@sillage/domain/geo/point';
import {minBy} from 'es-toolkit';

import type {CommuneRecord} from '../data/loadCommunes';
import type {Locality} from '../data/loadLocalities';
import {findClosestHouse, findHouse, formatHouseNumber} from './houses';
import type {Query} from './parseQuery';
import type {LocalityCandidate} from './scoreLocality';
import type {StreetCandidate} from './StreetSearch';

/** "74000 Annecy · Haute-Savoie", without the parts that `label` already shows. */
function formatContext(label: string, commune: CommuneRecord, postcode?: string): string {
  const {name, departmentName} = commune;
  const isNamedInLabel = label === name || label.endsWith(`, ${name}`);
  const town = [postcode, isNamedInLabel ? undefined : name].filter(Boolean).join(' ');
  const department = town.endsWith(departmentName) ? undefined : departmentName;
  return [town, department].filter(Boolean).join(' · ');
}

function getPrecision({kind, commune}: Locality): Precision {
  switch (kind) {
    case 'station':
      return 'exact';
    case 'commune':
      return commune.isEstimated ? 'estimated' : 'commune';
    default:
      return 'area';
  }
}

/** The roundest one: 13100 for Aix-en-Provence, rather than 13080. */
function findMainPostcode(postcodes: string[]): string | undefined {
  return minBy(postcodes, (postcode) => postcode.replace(/0+$/, '').length);
}

/** A query that says more than the locality's name stays the label, and its point is approximate. */
export function toLocalityResult(
  {locality, unexplainedWords}: LocalityCandidate,
  query: Query,
): AddressResult {
  const {name, commune, postcodes, lat, lon} = locality;
  const label = unexplainedWords.length > 0 ? query.text : name;
  const postcode = postcodes.find((code) => code === query.postcode) ?? findMainPostcode(postcodes);
  const context = formatContext(label, commune, postcode);
  return {label, commune: commune.name, context, lat, lon, precision: getPrecision(locality)};
}

export function toStreetResult({commune, street}: StreetCandidate, query: Query): AddressResult {
  const [name, postcode, houses] = street;
  const house = findHouse(houses, query.houseNumber);
  const [, lat, lon] = house ?? findClosestHouse(houses, query.houseNumber);
  const houseNumber = house?.[0] ?? query.houseNumber;
  const numberPrefix = houseNumber ? `${formatHouseNumber(houseNumber)} ` : '';
  const label = `${numberPrefix}${name}, ${commune.name}`;
  return {
    label,
    street: name,
    commune: commune.name,
    context: formatContext(label, commune, postcode),
    lat,
    lon,
    precision: house ? 'exact' : 'street',
  };
}

export function toCoordinatesResult({lat, lon}: Point, commune: CommuneRecord): AddressResult {
  const label = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  const context = formatContext(label, commune);
  return {label, commune: commune.name, context, lat, lon, precision: 'exact'};
}
