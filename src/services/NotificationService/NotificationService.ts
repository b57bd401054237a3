import type {PushReceiver} from '@/adapters/push/PushReceiver';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class NotificationService {
  constructor(
    private readonly firebase: FirebaseClient,
    private readonly push: PushReceiver,
  ) {}
}
