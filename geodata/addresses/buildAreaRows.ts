import type {AreaRow} from '@functions/addresses/data/rows';
import {findNearestCentre} from '@functions/addresses/findNearestCentre';
import {isDistinctive, isStopWord} from '@functions/addresses/search/vocabulary';
import {splitWords} from '@sillage/domain/addresses/splitWords';
import {getDistanceKm} from '@sillage/domain/geo/point';
import {deburr, uniqBy, upperFirst} from 'es-toolkit';

import type {LocatedCommune} from './locateCommunes';
import {
  createNamesakeLister,
  createNearbyLister,
  findNearest,
  getNameKey,
  toCoordinates,
} from './points';
import type {GeoNamesEntry, NamedPoint, OfficialCommune} from './sources';

const MAX_FORMER_COMMUNE_DISTANCE_KM = 20;
const MAX_VILLAGE_DISTANCE_KM = 8;
/** A point this close to a centre is another spelling of it, such as "Parigi". */
const MAX_ALIAS_DISTANCE_KM = 0.3;
const MIN_NAMESAKE_DISTANCE_KM = 30;
const FORMER_COMMUNE_POPULATION = 300;

interface AreaSources {
  communes: LocatedCommune[];
  officialCommunes: OfficialCommune[];
  geoNamesEntries: GeoNamesEntry[];
  geoNamesPoints: NamedPoint[];
  geoLitePoints: NamedPoint[];
  listNamedPoints: (name: string) => NamedPoint[];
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
  return [name, commune.code, [], population, ...toCoordinates(point), false];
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
    const namesakes = sources.listNamedPoints(nom);
    const point = commune && findNearest(namesakes, commune, MAX_FORMER_COMMUNE_DISTANCE_KM);
    return point ? [createAreaRow({...point, name: nom}, commune, FORMER_COMMUNE_POPULATION)] : [];
  });
  return [...geoNamesRows, ...formerCommuneRows];
}

/** GeoLite capitalises only after a space: "Bourg D'arud", "Saint-sauves". */
function restoreCapitals(name: string): string {
  return name.replace(/\p{L}+/gu, (word, offset: number) =>
    offset > 0 && isStopWord(deburr(word).toLowerCase()) ? word.toLowerCase() : upperFirst(word),
  );
}

/** Sources without INSEE codes: their points take the commune of the nearest centre. */
function buildUncodedRows(sources: AreaSources, codedRows: AreaRow[]): AreaRow[] {
  const communesByCode = new Map(sources.communes.map((commune) => [commune.code, commune]));
  const centres = [
    ...sources.communes.map((commune) => ({...commune, name: commune.nom})),
    ...codedRows.map(([name, code, , population, lat, lon]) => ({
      name,
      code,
      population,
      lat,
      lon,
    })),
  ].map(({name, code, population = 0, lat, lon}) => {
    return {nameKey: getNameKey(name), code, population, lat, lon};
  });

  const listNearbyCentres = createNearbyLister(centres, MAX_VILLAGE_DISTANCE_KM);

  return [...sources.geoNamesPoints, ...sources.geoLitePoints].flatMap((point) => {
    const pointKey = getNameKey(point.name);
    const nearbyCentres = listNearbyCentres(point);
    const isKnownName = nearbyCentres.some(
      (centre) =>
        ` ${centre.nameKey} `.includes(` ${pointKey} `) ||
        getDistanceKm(centre, point) < MAX_ALIAS_DISTANCE_KM,
    );
    const centre = isKnownName ? undefined : findNearestCentre(nearbyCentres, point);
    const commune = centre && communesByCode.get(centre.code);
    const name = restoreCapitals(point.name);
    return commune ? [createAreaRow({...point, name}, commune, 0)] : [];
  });
}

/** "Gare" or "Cité" alone names nothing, and a name with a number is an arrondissement. */
function isSearchableName(name: string): boolean {
  return splitWords(name).some(isDistinctive) && !/\d/.test(name);
}

export function buildAreaRows(sources: AreaSources): AreaRow[] {
  const listNamedCommunes = createNamesakeLister(sources.communes, ({nom}) => nom);
  const arrondissementRows = buildArrondissementRows(sources);
  const cityCodes = new Set(arrondissementRows.map(([, inseeCode]) => inseeCode));

  // The sources misplace some communes. A commune's name is kept as an area only where the source
  // is precise (a population, or within a divided city) and that commune is far away.
  function isMisplacedCommune([name, inseeCode, , population, lat, lon]: AreaRow): boolean {
    const namesakes = listNamedCommunes(name);
    const maxDistanceKm =
      population > 0 || cityCodes.has(inseeCode) ? MIN_NAMESAKE_DISTANCE_KM : Infinity;
    return findNearest(namesakes, {lat, lon}, maxDistanceKm) !== undefined;
  }

  const codedRows = buildCodedRows(sources).filter((row) => !isMisplacedCommune(row));
  const uncodedRows = buildUncodedRows(sources, [...arrondissementRows, ...codedRows]).filter(
    (row) => !isMisplacedCommune(row),
  );
  const namedRows = [...codedRows, ...uncodedRows].filter(([name]) => isSearchableName(name));
  return [...arrondissementRows, ...uniqBy(namedRows, ([name, code]) => code + getNameKey(name))];
}
