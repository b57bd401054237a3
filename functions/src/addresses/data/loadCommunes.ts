import path from 'node:path';

import {readJsonFile} from './readJsonFile';
import type {CommuneRow, DepartmentRow} from './rows';
import {readImportedCommunePoints} from './streetFiles';

export interface CommuneRecord {
  inseeCode: string;
  name: string;
  departmentCode: string;
  departmentName: string;
  regionCode: string;
  postcodes: string[];
  population: number;
  lat: number;
  lon: number;
  /** The point is the centre of neighbouring communes, and can be several kilometres off. */
  isEstimated: boolean;
  hasStreets: boolean;
}

/** Every commune of the mainland and the five overseas departments, in INSEE code order. */
export function loadCommunes(dataDirectory: string): CommuneRecord[] {
  const departmentRows = readJsonFile<DepartmentRow[]>(
    path.join(dataDirectory, 'departments.json'),
  );
  const departments = new Map(
    departmentRows.map(([code, name, regionCode]) => [code, {name, regionCode}]),
  );
  const importedPoints = new Map(
    readImportedCommunePoints(dataDirectory).map(([code, lat, lon]) => [code, {lat, lon}]),
  );

  return readJsonFile<CommuneRow[]>(path.join(dataDirectory, 'communes.json')).map(
    ([inseeCode, name, departmentCode, postcodes, population, lat, lon, isEstimated]) => {
      const department = departments.get(departmentCode);
      if (!department) {
        throw new Error(`Commune ${inseeCode} has an unknown departmentCode (${departmentCode})`);
      }
      const importedPoint = importedPoints.get(inseeCode);
      const point = isEstimated && importedPoint ? importedPoint : {lat, lon};
      return {
        inseeCode,
        name,
        departmentCode,
        departmentName: department.name,
        regionCode: department.regionCode,
        postcodes,
        population,
        lat: point.lat,
        lon: point.lon,
        isEstimated: isEstimated && !importedPoint,
        hasStreets: importedPoint !== undefined,
      };
    },
  );
}
