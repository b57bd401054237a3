import type {AreaRow} from '@functions/addresses/data/rows';
import {uniqBy} from 'es-toolkit';

import type {LocatedCommune, PointsByName} from './locateCommunes';
import {findNearest, getNameKey, toCoordinates} from './points';
import type {GeoNamesEntry, NamedPoint, OfficialCommune} from './sources';

const MAX_FORMER_COMMUNE_DISTANCE_KM = 20;
const MAX_NEIGHBOURHOOD_DISTANCE_KM = 3;
const DEFAULT_POPULATION = 300;

interface AreaSources {
  communes: LocatedCommune[];
  officialCommunes: OfficialCommune[];
  geoNamesEntries: GeoNamesEntry[];
  geoNamesPoints: NamedPoint[];
  pointsByName: PointsByName;
}

function buildArrondissementRows({officialCommunes, geoNamesPoints}: AreaSources): AreaRow[] {
  return officialCommunes
    .filter(({type}) => type === 'arrondissement-municipal')
    .map(({nom, commune = '', codesPostaux = [], population = 0}) => {
      const name = nom.replace(' Arrondissement', '');
      // GeoNames writes "Paris 4e" as "Paris 04 Hôtel-de-Ville".
      const prefix = name.replace(/(\d+)er?$/, (_, digits: string) => digits.padStart(2, '0'));
      const point = geoNamesPoints.find((candidate) => candidate.name.startsWith(prefix));
      if (!point) {
        throw new Error(`No GeoNames point whose name starts with "${prefix}"`);
      }
      return [name, commune, codesPostaux, population, ...toCoordinates(point), true];
    });
}

function createAreaRow(point: NamedPoint, commune: LocatedCommune, population: number): AreaRow {
  const name = point.name.replace(`${commune.nom} `, '');
  return [name, commune.code, [], population || DEFAULT_POPULATION, ...toCoordinates(point), false];
}

/** GeoNames entries and former communes, whose source names their current commune. */
function buildCodedRows(sources: AreaSources): AreaRow[] {
  const communesByCode = new Map(
    sources.communes.flatMap((commune) =>
      [...(commune.anciensCodes ?? []), commune.code].map((code) => [code, commune] as const),
    ),
  );
  const geoNamesRows = sources.geoNamesEntries.flatMap((entry) => {
    const commune = communesByCode.get(entry.inseeCode);
    return commune ? [createAreaRow(entry, commune, entry.population)] : [];
  });
  const formerCommuneRows = sources.officialCommunes.flatMap(({nom, chefLieu = ''}) => {
    const commune = communesByCode.get(chefLieu);
    const namesakes = sources.pointsByName.get(getNameKey(nom)) ?? [];
    const point = commune && findNearest(namesakes, commune, MAX_FORMER_COMMUNE_DISTANCE_KM);
    return point ? [createAreaRow({...point, name: nom}, commune, DEFAULT_POPULATION)] : [];
  });
  return [...geoNamesRows, ...formerCommuneRows];
}

/** Points that only the later GeoNames extract has take the commune of the nearest known point. */
function buildUncodedRows({communes, geoNamesEntries, geoNamesPoints}: AreaSources): AreaRow[] {
  const communesByCode = new Map(communes.map((commune) => [commune.code, commune]));
  const knownNameKeys = new Set(
    [...communes.map(({nom}) => nom), ...geoNamesEntries.map(({name}) => name)].map(getNameKey),
  );
  return geoNamesPoints
    .filter(({name}) => !knownNameKeys.has(getNameKey(name)))
    .flatMap((point) => {
      const nearest = findNearest(geoNamesEntries, point, MAX_NEIGHBOURHOOD_DISTANCE_KM);
      const commune = nearest && communesByCode.get(nearest.inseeCode);
      return commune ? [createAreaRow(point, commune, DEFAULT_POPULATION)] : [];
    });
}

export function buildAreaRows(sources: AreaSources): AreaRow[] {
  const communeKeys = new Set(sources.communes.map(({code, nom}) => code + getNameKey(nom)));
  const getRowKey = ([name, inseeCode]: AreaRow) => inseeCode + getNameKey(name);
  const namedRows = [...buildCodedRows(sources), ...buildUncodedRows(sources)].filter(
    (row) => !/\d/.test(row[0]) && !communeKeys.has(getRowKey(row)),
  );
  return [...buildArrondissementRows(sources), ...uniqBy(namedRows, getRowKey)];
}
