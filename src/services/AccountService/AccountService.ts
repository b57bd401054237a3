import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class AccountService {
  constructor(private readonly firebase: FirebaseClient) {}
}
