import type {CallablePayload} from '@sillage/domain/callables/callables';
import {type BlockedUser, blockedUserSchema} from '@sillage/domain/safety/blockedUser';
import {
  collection,
  type CollectionReference,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {watchDocuments} from '../FirebaseClient/snapshots';
import {waitForWrite} from '../FirebaseClient/waitForWrite';

export class SafetyService {
  constructor(private readonly firebase: FirebaseClient) {}

  /** Not paged: a partial list would show the messages of some blocked members. */
  watchBlockedUsers(userId: string, observer: Observer<BlockedUser[]>): Unsubscribe {
    return watchDocuments(this.getBlockListRef(userId), blockedUserSchema, observer);
  }

  blockUser(userId: string, blockedUser: Omit<BlockedUser, 'createdAt'>): Promise<void> {
    const reference = doc(this.getBlockListRef(userId), blockedUser.blockedUserId);
    return waitForWrite(setDoc(reference, {...blockedUser, createdAt: serverTimestamp()}));
  }

  unblockUser(userId: string, blockedUserId: string): Promise<void> {
    return waitForWrite(deleteDoc(doc(this.getBlockListRef(userId), blockedUserId)));
  }

  createReport(report: CallablePayload<'createReport'>): Promise<void> {
    return this.firebase.callFunction('createReport', report);
  }

  private getBlockListRef(userId: string): CollectionReference {
    return collection(this.firebase.firestore, `users/${userId}/blockedUsers`);
  }
}
