import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class MyActivitiesService {
  constructor(private readonly firebase: FirebaseClient) {}
}
