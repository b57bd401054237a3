import type {Point} from '@sillage/domain/geo/point';
import {compact, maxBy} from 'es-toolkit';

import {findNearest, getMedianPoint, getNameKey, groupIntoMap} from './points';
import type {GeoNamesEntry, NamedPoint, OfficialCommune} from './sources';

/** How far a point matched by name may be from the centre of the commune's neighbours. */
const MAX_DISTANCES_KM = {postcode: 22, group: 35, department: 100};
/** Guyane's communes are far apart, and have no namesakes within it. */
const GUYANE = {code: '973', maxDistanceKm: 300};

/** Communes that the sources know only by their main town. */
const MAIN_TOWNS: Partial<Record<string, string>> = {"L'Île-d'Yeu": 'Port-Joinville'};

export type LocatedCommune = OfficialCommune & Point & {isEstimated: boolean};

interface LocationSources {
  geoNamesEntries: GeoNamesEntry[];
  listNamedPoints: (name: string) => NamedPoint[];
  groupCodes: Map<string, string>;
}

interface Centre extends Point {
  maxDistanceKm: number;
}

function findGeoNamesPoint(
  commune: OfficialCommune,
  entriesByCode: Map<string, GeoNamesEntry[]>,
): Point | undefined {
  const entries = [commune.code, ...(commune.anciensCodes ?? [])].flatMap(
    (code) => entriesByCode.get(code) ?? [],
  );
  return (
    entries.find(({name}) => getNameKey(name) === getNameKey(commune.nom)) ??
    maxBy(entries, ({population}) => population)
  );
}

/** The centre of a commune's located neighbours: in its postcode, else group, else department. */
function createCentreFinder(
  communes: OfficialCommune[],
  pointsByCode: Map<string, Point | undefined>,
  groupCodes: Map<string, string>,
): (commune: OfficialCommune) => Centre {
  const listScopes = ({code, codesPostaux, departement}: OfficialCommune) => [
    {key: `postcode ${codesPostaux?.[0] ?? code}`, maxDistanceKm: MAX_DISTANCES_KM.postcode},
    {key: `group ${groupCodes.get(code) ?? code}`, maxDistanceKm: MAX_DISTANCES_KM.group},
    {key: `department ${departement}`, maxDistanceKm: MAX_DISTANCES_KM.department},
  ];
  const scopedPoints = communes.flatMap((commune) => {
    const point = pointsByCode.get(commune.code);
    return point ? listScopes(commune).map(({key}) => ({...point, key})) : [];
  });
  const pointsByScope = groupIntoMap(scopedPoints, ({key}) => key);

  return (commune) => {
    for (const {key, maxDistanceKm} of listScopes(commune)) {
      const points = pointsByScope.get(key);
      if (points) {
        const isGuyane = commune.departement === GUYANE.code;
        return {
          ...getMedianPoint(points),
          maxDistanceKm: isGuyane ? GUYANE.maxDistanceKm : maxDistanceKm,
        };
      }
    }
    throw new Error(`No located commune in the department of ${commune.code} (${commune.nom})`);
  };
}

/** The name, then its shorter forms: sources know "Prévessin-Moëns" as "Prévessin". */
function listNameKeys(name: string): string[] {
  const words = getNameKey(name).split(' ');
  const shortKeys = words.map((_, index) => words.slice(0, words.length - index).join(' '));
  return [...shortKeys, getNameKey(MAIN_TOWNS[name] ?? name)];
}

/** Locates each commune by INSEE code, else by name among its neighbours, else at their centre. */
export function locateCommunes(
  communes: OfficialCommune[],
  {geoNamesEntries, listNamedPoints, groupCodes}: LocationSources,
): LocatedCommune[] {
  const entriesByCode = groupIntoMap(geoNamesEntries, ({inseeCode}) => inseeCode);
  const pointsByCode = new Map(
    communes.map((commune) => [commune.code, findGeoNamesPoint(commune, entriesByCode)]),
  );

  const findInitialCentre = createCentreFinder(communes, pointsByCode, groupCodes);
  for (const commune of communes.filter(({code}) => !pointsByCode.get(code))) {
    const centre = findInitialCentre(commune);
    const namesakes = listNameKeys(commune.nom).map((nameKey) =>
      findNearest(listNamedPoints(nameKey), centre, centre.maxDistanceKm),
    );
    pointsByCode.set(commune.code, compact(namesakes)[0]);
  }

  const findCentre = createCentreFinder(communes, pointsByCode, groupCodes);
  return communes.map((commune) => {
    const ownPoint = pointsByCode.get(commune.code);
    const {lat, lon} = ownPoint ?? findCentre(commune);
    return {...commune, lat, lon, isEstimated: !ownPoint};
  });
}
