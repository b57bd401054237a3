import path from 'node:path';

import {appendTable, LAYERS_FILE, OVERVIEW_EXTENT, selectSql} from './gdal';

/** Natural Earth's roads, railways, built-up areas and borders. */
export function buildCulturalLayers(shapefileDirectory: string, coverage: string): void {
  function appendSelection(table: string, shapefile: string, sql: string, clip: string[]): void {
    const source = path.join(shapefileDirectory, `natural_earth/cultural/${shapefile}.shp`);
    appendTable(LAYERS_FILE, table, source, [
      ...selectSql(sql.replace('$source', shapefile)),
      '-makevalid',
      ...clip,
    ]);
  }
  const clip = ['-clipdst', coverage];
  const overviewClip = ['-clipdst', ...OVERVIEW_EXTENT.map(String)];

  appendSelection('urban', 'ne_10m_urban_areas', 'SELECT geometry FROM $source', clip);
  appendSelection('railways', 'ne_10m_railroads', 'SELECT geometry FROM $source', clip);
  appendSelection(
    'roads',
    'ne_10m_roads',
    `SELECT geometry, type = 'Major Highway' AS major FROM $source WHERE featurecla = 'Road'`,
    clip,
  );
  appendSelection(
    'regions',
    'ne_10m_admin_1_states_provinces_lakes',
    `WITH regions AS MATERIALIZED (
       SELECT region, ST_Union(geometry) AS shape FROM $source WHERE adm0_a3 = 'FRA' GROUP BY region
     )
     SELECT ST_LineMerge(ST_CollectionExtract(ST_Intersection(a.shape, b.shape), 2)) AS geometry
     FROM regions a JOIN regions b ON a.region < b.region AND ST_Intersects(a.shape, b.shape)`,
    clip,
  );
  const borders = 'ne_10m_admin_0_boundary_lines_land';
  appendSelection('borders', borders, 'SELECT geometry FROM $source', clip);
  appendSelection('borders_overview', borders, 'SELECT geometry FROM $source', overviewClip);
  appendSelection(
    'foreign',
    'ne_10m_admin_0_countries',
    `SELECT geometry FROM $source WHERE ADM0_A3 != 'FRA'`,
    overviewClip,
  );
}
