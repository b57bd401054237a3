import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';

import {readJsonFile} from './readJsonFile';
import type {CommunePointRow, StreetRow} from './rows';

// streets/<department code>/ holds one street file per commune, and the points of those communes.
export const COMMUNE_POINTS_FILE_NAME = 'points.json';

export function getStreetFileName(inseeCode: string): string {
  return `${inseeCode}.json.gz`;
}

export function getStreetsDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'streets');
}

/** One point for each commune whose streets are imported. */
export function readImportedCommunePoints(dataDirectory: string): CommunePointRow[] {
  const streetsDirectory = getStreetsDirectory(dataDirectory);
  const directoryNames = existsSync(streetsDirectory) ? readdirSync(streetsDirectory) : [];
  return directoryNames
    .filter((name) => !name.startsWith('.'))
    .flatMap((name) =>
      readJsonFile<CommunePointRow[]>(path.join(streetsDirectory, name, COMMUNE_POINTS_FILE_NAME)),
    );
}

export function readStreets(
  dataDirectory: string,
  {departmentCode, inseeCode}: {departmentCode: string; inseeCode: string},
): StreetRow[] {
  const directory = path.join(getStreetsDirectory(dataDirectory), departmentCode);
  const compressed = readFileSync(path.join(directory, getStreetFileName(inseeCode)));
  return JSON.parse(gunzipSync(compressed).toString());
}
