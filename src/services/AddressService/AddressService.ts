import type {AddressResult} from '@sillage/domain/addresses/address';
import type {Point} from '@sillage/domain/geo/point';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class AddressService {
  constructor(private readonly firebase: FirebaseClient) {}

  async searchAddresses(query: string, referencePoint: Point | null): Promise<AddressResult[]> {
    const {results} = await this.firebase.callFunction('searchAddresses', {query, referencePoint});
    return results;
  }

  /** Resolves to null outside the coverage. */
  async findCommune({lat, lon}: Point): Promise<string | null> {
    const {commune} = await this.firebase.callFunction('findCommune', {lat, lon});
    return commune;
  }
}
