import type {Point} from '@sillage/domain/geo/point';
import {compact, maxBy} from 'es-toolkit';

import {findNearest, getMedianPoint, getNameKey, groupIntoMap} from './points';
import type {GeoNamesEntry, NamedPoint, OfficialCommune} from './sources';

/** How far a point matched by name may be from the other communes of its postcode. */
const MAX_POSTCODE_DISTANCE_KM = 22;
const MAX_DEPARTMENT_DISTANCE_KM = 80;

export type LocatedCommune = OfficialCommune & Point & {isEstimated: boolean};

export type PointsByName = Map<string, NamedPoint[]>;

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

/** Gives the centre of the located communes that share a key with a commune. */
function createCentreFinder(
  communes: OfficialCommune[],
  pointsByCode: Map<string, Point | undefined>,
  getKey: (commune: OfficialCommune) => string,
): (commune: OfficialCommune) => Point | undefined {
  const centres = new Map<string, Point>();
  for (const [key, group] of groupIntoMap(communes, getKey)) {
    const points = compact(group.map(({code}) => pointsByCode.get(code)));
    if (points.length > 0) {
      centres.set(key, getMedianPoint(points));
    }
  }
  return (commune) => centres.get(getKey(commune));
}

function getPostcode(commune: OfficialCommune): string {
  return commune.codesPostaux?.[0] ?? commune.code;
}

/** Locates each commune by INSEE code, else by name near its postcode, else by postcode alone. */
export function locateCommunes(
  communes: OfficialCommune[],
  geoNamesEntries: GeoNamesEntry[],
  pointsByName: PointsByName,
): LocatedCommune[] {
  const entriesByCode = groupIntoMap(geoNamesEntries, ({inseeCode}) => inseeCode);
  const pointsByCode = new Map(
    communes.map((commune) => [commune.code, findGeoNamesPoint(commune, entriesByCode)]),
  );

  const findDepartmentCentre = createCentreFinder(communes, pointsByCode, (c) => c.departement);
  const findInitialCentre = createCentreFinder(communes, pointsByCode, getPostcode);
  for (const commune of communes.filter(({code}) => !pointsByCode.get(code))) {
    const postcodeCentre = findInitialCentre(commune);
    const origin = postcodeCentre ?? findDepartmentCentre(commune);
    const maxDistanceKm = postcodeCentre ? MAX_POSTCODE_DISTANCE_KM : MAX_DEPARTMENT_DISTANCE_KM;
    const namesakes = pointsByName.get(getNameKey(commune.nom)) ?? [];
    pointsByCode.set(commune.code, origin && findNearest(namesakes, origin, maxDistanceKm));
  }

  const findPostcodeCentre = createCentreFinder(communes, pointsByCode, getPostcode);
  return communes.map((commune) => {
    const ownPoint = pointsByCode.get(commune.code);
    const point = ownPoint ?? findPostcodeCentre(commune) ?? findDepartmentCentre(commune);
    if (!point) {
      throw new Error(`No point for commune ${commune.code} (${commune.nom})`);
    }
    return {...commune, lat: point.lat, lon: point.lon, isEstimated: !ownPoint};
  });
}
