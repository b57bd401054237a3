import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class DiscoverService {
  constructor(private readonly firebase: FirebaseClient) {}
}
