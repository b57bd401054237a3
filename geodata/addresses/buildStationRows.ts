import type {StationRow} from '@functions/addresses/data/rows';
import {maxBy, uniqBy} from 'es-toolkit';

import type {LocatedCommune} from './locateCommunes';
import {createNearbyLister, findNearest, getNameKey, toCoordinates} from './points';
import type {NamedPoint} from './sources';

const MAX_COMMUNE_DISTANCE_KM = 8;

/** "Le Mans" becomes "Gare du Mans", and "Paris Gare du Nord" becomes "Gare du Nord". */
function formatStationName(sourceName: string): string {
  const name = sourceName.replaceAll('—', ' – ').replace(/\bSt(e?)-/g, 'Saint$1-');
  if (/\b(Gare|Aéroport)\b/.test(name)) {
    return name.replace(/^Paris (?=Gare)/, '');
  }
  return `Gare de ${name}`
    .replace(/^Gare de Le /, 'Gare du ')
    .replace(/^Gare de Les /, 'Gare des ')
    .replace(/^Gare de (?=[AEIOUÂÉÈÊÎ])/, 'Gare d’');
}

/** The nearby commune that the station is named after, else the nearest one. */
function findStationCommune(
  station: NamedPoint,
  nearbyCommunes: LocatedCommune[],
): LocatedCommune | undefined {
  const eponymousCommunes = nearbyCommunes.filter(({nom}) =>
    `${getNameKey(station.name)} `.startsWith(`${getNameKey(nom)} `),
  );
  return (
    maxBy(eponymousCommunes, ({nom}) => nom.length) ??
    findNearest(nearbyCommunes, station, MAX_COMMUNE_DISTANCE_KM)
  );
}

export function buildStationRows(stations: NamedPoint[], communes: LocatedCommune[]): StationRow[] {
  const listNearbyCommunes = createNearbyLister(
    communes.filter(({isEstimated}) => !isEstimated),
    MAX_COMMUNE_DISTANCE_KM,
  );
  const rows = stations.flatMap((station): StationRow[] => {
    const commune = findStationCommune(station, listNearbyCommunes(station));
    const name = formatStationName(station.name);
    return commune ? [[name, commune.code, ...toCoordinates(station)]] : [];
  });
  return uniqBy(rows, ([name, inseeCode]) => inseeCode + name);
}
