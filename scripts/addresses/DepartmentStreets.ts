import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';

import type {CommunePointRow, HouseRow, StreetRow} from '@functions/addresses/data/rows';
import {COMMUNE_POINTS_FILE_NAME, getStreetFileName} from '@functions/addresses/data/streetFiles';
import type {Point} from '@sillage/domain/geo/point';
import {medianBy, round, sortBy, uniqBy} from 'es-toolkit';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

interface Address extends Point {
  inseeCode: string;
  /** Tells apart two streets of one name in a commune formed by a merger. */
  formerInseeCode: string;
  streetName: string;
  postcode: string;
  houseNumber: string;
}

function toStreetRow([name, postcode, houses]: StreetRow): StreetRow {
  const sortedHouses = sortBy(
    uniqBy(houses, ([number]) => number),
    [([number]) => parseInt(number, 10), ([number]) => number],
  );
  const [firstHouse = houses[0], ...otherHouses] = sortedHouses;
  return [name, postcode, [firstHouse, ...otherHouses]];
}

/** The median of the addresses falls in the village, where a centroid can fall in a forest. */
function toCommunePointRow(inseeCode: string, streets: StreetRow[]): CommunePointRow {
  const houses = streets.flatMap(([, , streetHouses]) => streetHouses);
  const lat = medianBy(houses, (house) => house[1]);
  const lon = medianBy(houses, (house) => house[2]);
  return [inseeCode, round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS)];
}

/** Collects one department's addresses, which is all that an import holds in memory. */
export class DepartmentStreets {
  private readonly streetsByCommune = new Map<string, Map<string, StreetRow>>();

  constructor(readonly departmentCode: string) {}

  addAddress(address: Address): void {
    const {inseeCode, formerInseeCode, streetName, postcode, houseNumber, lat, lon} = address;
    const streets = this.streetsByCommune.get(inseeCode) ?? new Map<string, StreetRow>();
    this.streetsByCommune.set(inseeCode, streets);

    const house: HouseRow = [
      houseNumber,
      round(lat, COORDINATE_DECIMALS),
      round(lon, COORDINATE_DECIMALS),
    ];
    const streetKey = `${postcode} ${formerInseeCode} ${streetName}`;
    const street = streets.get(streetKey);
    if (street) {
      street[2].push(house);
    } else {
      streets.set(streetKey, [streetName, postcode, [house]]);
    }
  }

  writeFiles(parentDirectory: string): void {
    const directory = path.join(parentDirectory, this.departmentCode);
    mkdirSync(directory);
    const points = [...this.streetsByCommune].map(([inseeCode, streetsByKey]) => {
      // Longest first: search prefers the earlier of two equal matches.
      const streets = sortBy([...streetsByKey.values()].map(toStreetRow), [
        ([, , houses]) => -houses.length,
        ([name, postcode]) => `${name} ${postcode}`,
      ]);
      const filePath = path.join(directory, getStreetFileName(inseeCode));
      writeFileSync(filePath, gzipSync(JSON.stringify(streets)));
      return toCommunePointRow(inseeCode, streets);
    });
    writeFileSync(path.join(directory, COMMUNE_POINTS_FILE_NAME), JSON.stringify(points));
  }
}
