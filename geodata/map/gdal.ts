import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {type Bounds, TERRITORIES} from '@sillage/domain/geo/territories';
import type {Feature} from 'geojson';

export const WORK_DIRECTORY = path.resolve(__dirname, '../work');

/** Holds one table per tile layer. */
export const LAYERS_FILE = 'layers.gpkg';

/** Holds the intermediate tables. */
export const STAGING_FILE = 'staging.gpkg';

/** West, south, east and north of what a screen can show around any territory below zoom 6. */
export const OVERVIEW_EXTENT = [-90, -50, 85, 72];

type Argument = string | number;

export function runGdal(program: string, ...argumentGroups: Argument[][]): void {
  execFileSync(program, argumentGroups.flat().map(String), {cwd: WORK_DIRECTORY, stdio: 'inherit'});
}

export function toExtent({west, south, east, north}: Bounds): number[] {
  return [west, south, east, north];
}

/** Each territory's bounds, widened by `marginDegrees` and rounded outwards to whole degrees. */
export function listCoverageBounds(marginDegrees: number): Bounds[] {
  return TERRITORIES.map(({bounds}) => ({
    west: Math.floor(bounds.west - marginDegrees),
    south: Math.floor(bounds.south - marginDegrees),
    east: Math.ceil(bounds.east + marginDegrees),
    north: Math.ceil(bounds.north + marginDegrees),
  }));
}

/** Writes a clip polygon. GDAL rejects one whose parts overlap, hence the union. */
export function writeCoverage(name: string, marginDegrees: number): string {
  const boxes = listCoverageBounds(marginDegrees).map(
    (bounds) => `SELECT BuildMbr(${toExtent(bounds).join()}, 4326) AS box`,
  );
  const fileName = `${name}.geojson`;
  const sql = `SELECT ST_Union(box) FROM (${boxes.join(' UNION ALL ')})`;
  runGdal('ogr2ogr', [fileName, ':memory:', '-dialect', 'sqlite', '-sql', sql]);
  return fileName;
}

export function appendTable(
  file: string,
  table: string,
  source: string,
  options: Argument[] = [],
): void {
  // Every source is in WGS 84, but the GSHHG shapefiles do not declare it.
  runGdal(
    'ogr2ogr',
    [file, source, '-append', '-nln', table, '-nlt', 'GEOMETRY', '-a_srs', 'EPSG:4326'],
    options,
  );
}

export function appendFeatures(
  file: string,
  table: string,
  features: Feature[],
  options: Argument[] = [],
): void {
  const source = path.join(WORK_DIRECTORY, `${table}.geojson`);
  writeFileSync(source, JSON.stringify({type: 'FeatureCollection', features}));
  appendTable(file, table, source, options);
}

export function selectSql(sql: string): string[] {
  return ['-dialect', 'sqlite', '-sql', sql];
}
