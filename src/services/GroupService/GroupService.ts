import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class GroupService {
  constructor(private readonly firebase: FirebaseClient) {}
}
