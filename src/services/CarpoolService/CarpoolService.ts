import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class CarpoolService {
  constructor(private readonly firebase: FirebaseClient) {}
}
