import {type BlockedUser, blockedUserSchema} from '@sillage/domain/safety/blockedUser';
import {collection} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {watchDocuments} from '../FirebaseClient/snapshots';

export class SafetyService {
  constructor(private readonly firebase: FirebaseClient) {}

  watchBlockedUsers(userId: string, observer: Observer<BlockedUser[]>): Unsubscribe {
    const reference = collection(this.firebase.firestore, `users/${userId}/blockedUsers`);
    return watchDocuments(reference, blockedUserSchema, observer);
  }
}
