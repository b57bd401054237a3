import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class ChatService {
  constructor(private readonly firebase: FirebaseClient) {}
}
