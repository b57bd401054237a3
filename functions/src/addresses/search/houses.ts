import {minBy} from 'es-toolkit';

import type {HouseRow, StreetRow} from '../data/rows';

type Houses = StreetRow[2];

/** The same suffix is written "12 bis" or "12 B", by people and by the address base alike. */
function shortenSuffix(houseNumber: string): string {
  return houseNumber.replace(/(b)is$|(t)er$|(q)uater$/, '$1$2$3');
}

export function findHouse(houses: Houses, houseNumber: string | undefined): HouseRow | undefined {
  return houseNumber === undefined
    ? undefined
    : (houses.find(([number]) => number === houseNumber) ??
        houses.find(([number]) => shortenSuffix(number) === shortenSuffix(houseNumber)));
}

/** The house with the closest number, or the middle of the street without a `houseNumber`. */
export function findClosestHouse(houses: Houses, houseNumber: string | undefined): HouseRow {
  const house = houseNumber
    ? minBy(houses, ([number]) => Math.abs(parseInt(number, 10) - parseInt(houseNumber, 10)))
    : houses[Math.floor(houses.length / 2)];
  return house ?? houses[0];
}

export function formatHouseNumber(houseNumber: string): string {
  return houseNumber
    .replace(/^(\d+)(\D)/, '$1 $2')
    .replace(/ \D$/, (letter) => letter.toUpperCase());
}
