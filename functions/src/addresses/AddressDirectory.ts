import type {AddressResult} from '@sillage/domain/addresses/address';
import type {Point} from '@sillage/domain/geo/point';

export interface Commune extends Point {
  /** The arrondissement in Paris, Lyon and Marseille, for example "Paris 11e". */
  name: string;
  /** INSEE region code. */
  regionCode: string;
}

export interface AddressDirectory {
  /** Best first. Among equal matches, those near `referencePoint` rank higher. */
  search(query: string, referencePoint?: Point): Promise<AddressResult[]>;
  /** Null abroad and on the open sea. */
  findNearestCommune(point: Point): Promise<Commune | null>;
}
