import {writeFileSync} from 'node:fs';
import path from 'node:path';

import type {CommuneRow, DepartmentRow} from '@functions/addresses/data/rows';

import {buildAreaRows} from './buildAreaRows';
import {buildStationRows} from './buildStationRows';
import {type LocatedCommune, locateCommunes} from './locateCommunes';
import {createNamesakeLister, toCoordinates} from './points';
import {
  readGeoLitePoints,
  readGeoNamesEntries,
  readGeoNamesPoints,
  readGroupCodes,
  readOfficialCommunes,
  readOfficialDepartments,
  readStations,
} from './sources';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../functions/data');

/** One row a line, so that a rebuild gives a readable diff. */
function writeRows(fileName: string, rows: unknown[]): void {
  const lines = rows.map((row) => JSON.stringify(row)).join(',\n');
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `[\n${lines}\n]\n`);
  console.log(`${fileName}: ${rows.length} rows`);
}

function toCommuneRow(commune: LocatedCommune): CommuneRow {
  const {code, nom, departement, codesPostaux = [], population = 0, isEstimated} = commune;
  return [code, nom, departement, codesPostaux, population, ...toCoordinates(commune), isEstimated];
}

async function buildAddressData(): Promise<void> {
  const officialCommunes = readOfficialCommunes();
  const geoNamesEntries = readGeoNamesEntries();
  const geoNamesPoints = readGeoNamesPoints();
  const geoLitePoints = readGeoLitePoints();
  const stations = await readStations();
  const listNamedPoints = createNamesakeLister(
    [...geoNamesPoints, ...geoLitePoints, ...stations],
    ({name}) => name,
  );
  const sources = {
    officialCommunes,
    geoNamesEntries,
    geoNamesPoints,
    geoLitePoints,
    listNamedPoints,
  };
  const communes = locateCommunes(
    officialCommunes.filter(({type}) => type === 'commune-actuelle'),
    {...sources, groupCodes: readGroupCodes()},
  );

  writeRows(
    'departments.json',
    readOfficialDepartments().map(({code, nom, region}): DepartmentRow => [code, nom, region]),
  );
  writeRows('communes.json', communes.map(toCommuneRow));
  writeRows('areas.json', buildAreaRows({...sources, communes}));
  writeRows('stations.json', buildStationRows(stations, communes));
}

void buildAddressData();
