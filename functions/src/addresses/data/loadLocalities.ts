import path from 'node:path';

import type {Point} from '@sillage/domain/geo/point';

import {type CommuneRecord, loadCommunes} from './loadCommunes';
import {readJsonFile} from './readJsonFile';
import type {AreaRow, StationRow} from './rows';

/** A bundled name with a point: anything that can be searched for, other than a street. */
export interface Locality extends Point {
  kind: 'commune' | 'arrondissement' | 'area' | 'station';
  name: string;
  commune: CommuneRecord;
  postcodes: string[];
  population: number;
}

export function loadLocalities(dataDirectory: string): Locality[] {
  const communes = loadCommunes(dataDirectory);
  const communesByCode = new Map(communes.map((commune) => [commune.inseeCode, commune]));
  function getCommune(inseeCode: string): CommuneRecord {
    const commune = communesByCode.get(inseeCode);
    if (!commune) {
      throw new Error(`communes.json has no commune with inseeCode ${inseeCode}`);
    }
    return commune;
  }

  const areas = readJsonFile<AreaRow[]>(path.join(dataDirectory, 'areas.json')).map(
    ([name, inseeCode, postcodes, population, lat, lon, isArrondissement]): Locality => {
      const kind = isArrondissement ? 'arrondissement' : 'area';
      return {kind, name, commune: getCommune(inseeCode), postcodes, population, lat, lon};
    },
  );
  const stations = readJsonFile<StationRow[]>(path.join(dataDirectory, 'stations.json')).map(
    ([name, inseeCode, lat, lon]): Locality => {
      const commune = getCommune(inseeCode);
      const {population} = commune;
      return {kind: 'station', name, commune, postcodes: [], population, lat, lon};
    },
  );

  // "75011" means the arrondissement, not the whole city.
  const arrondissementPostcodes = new Set(areas.flatMap(({postcodes}) => postcodes));
  const communeLocalities = communes.map((commune): Locality => {
    const {name, population, lat, lon} = commune;
    const postcodes = commune.postcodes.filter((code) => !arrondissementPostcodes.has(code));
    return {kind: 'commune', name, commune, postcodes, population, lat, lon};
  });
  return [...communeLocalities, ...areas, ...stations];
}
