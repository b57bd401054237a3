// The bundled files hold one array per record: repeating the keys would double their size.

export type DepartmentRow = [code: string, name: string, regionCode: string];

export type CommuneRow = [
  inseeCode: string,
  name: string,
  departmentCode: string,
  postcodes: string[],
  population: number,
  lat: number,
  lon: number,
  isEstimated: boolean,
];

/**
 * An arrondissement, a neighbourhood, a village or a commune that merged into another.
 * `population` is 0 when the source gives only a name and a point: `inseeCode` is then inferred.
 */
export type AreaRow = [
  name: string,
  inseeCode: string,
  postcodes: string[],
  population: number,
  lat: number,
  lon: number,
  isArrondissement: boolean,
];

export type StationRow = [name: string, inseeCode: string, lat: number, lon: number];

/** `number` is lower case and includes its suffix, for example "12" or "12bis". */
export type HouseRow = [number: string, lat: number, lon: number];

/** `houses` is sorted by number and never empty. */
export type StreetRow = [name: string, postcode: string, houses: [HouseRow, ...HouseRow[]]];

export type CommunePointRow = [inseeCode: string, lat: number, lon: number];
