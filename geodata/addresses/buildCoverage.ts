import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';

import type {MultiPolygon} from 'geojson';

const OUTPUT_FILE = path.resolve(__dirname, '../../functions/data/coverage.json');

// In degrees. The sea margin takes in the small islands that Natural Earth omits, and the border
// margin absorbs its error on ridges and rivers.
const SEA_MARGIN = 0.2;
const BORDER_MARGIN = 0.015;
const FOREIGN_COAST_MARGIN = 0.05;
const SIMPLIFY_TOLERANCE = 0.003;

const COVERAGE_QUERY = `
  WITH france AS (SELECT geometry FROM ne_10m_admin_0_countries WHERE ADM0_A3 = 'FRA'),
  waters AS (SELECT ST_Buffer(geometry, ${SEA_MARGIN}) AS geometry FROM france),
  abroad AS (
    SELECT ST_Union(ST_Buffer(ST_Intersection(country.geometry, waters.geometry), ${FOREIGN_COAST_MARGIN})) AS geometry
    FROM ne_10m_admin_0_countries AS country, waters
    WHERE ADM0_A3 <> 'FRA' AND ST_Intersects(country.geometry, waters.geometry)
  )
  SELECT ST_SimplifyPreserveTopology(
    ST_Union(
      ST_Difference(waters.geometry, abroad.geometry),
      ST_Buffer(france.geometry, ${BORDER_MARGIN})
    ),
    ${SIMPLIFY_TOLERANCE}
  ) AS geometry
  FROM france, waters, abroad`;

const [countriesShapefile] = process.argv.slice(2);
if (!countriesShapefile) {
  throw new Error('Usage: npm run build:coverage -- <path to ne_10m_admin_0_countries.shp>');
}

const geoJson = execFileSync('ogr2ogr', [
  ...['-f', 'GeoJSONSeq', '-lco', 'COORDINATE_PRECISION=3'],
  ...['-dialect', 'SQLite', '-sql', COVERAGE_QUERY],
  ...['/vsistdout/', countriesShapefile],
]);
const {geometry}: {geometry: MultiPolygon} = JSON.parse(geoJson.toString());
const rings = geometry.coordinates.flat();
writeFileSync(OUTPUT_FILE, `[\n${rings.map((ring) => JSON.stringify(ring)).join(',\n')}\n]\n`);
console.log(`coverage.json: ${rings.length} rings`);
