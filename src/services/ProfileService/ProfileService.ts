import type {NotificationCategory} from '@sillage/domain/notifications/notification';
import type {Locale} from '@sillage/domain/users/locale';
import type {ProfileInput} from '@sillage/domain/users/profileInput';
import {type User, userSchema} from '@sillage/domain/users/user';
import {
  arrayRemove,
  arrayUnion,
  doc,
  type DocumentReference,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {watchDocument} from '../FirebaseClient/snapshots';
import {waitForWrite} from '../FirebaseClient/waitForWrite';

type ProfileChanges = Partial<ProfileInput & Pick<User, 'locale'>>;

export class ProfileService {
  constructor(private readonly firebase: FirebaseClient) {}

  watchProfile(userId: string, observer: Observer<User | null>): Unsubscribe {
    return watchDocument(this.getUserRef(userId), userSchema, observer);
  }

  createProfile(userId: string, input: ProfileInput, locale: Locale): Promise<void> {
    const profile = {...input, locale, createdAt: serverTimestamp()};
    return waitForWrite(setDoc(this.getUserRef(userId), profile, {merge: true}));
  }

  updateProfile(userId: string, changes: ProfileChanges): Promise<void> {
    return waitForWrite(setDoc(this.getUserRef(userId), changes, {merge: true}));
  }

  /** Changes one element, so that quick changes to several categories do not undo each other. */
  setCategoryMuted(
    userId: string,
    category: NotificationCategory,
    isMuted: boolean,
  ): Promise<void> {
    const mutedCategories = isMuted ? arrayUnion(category) : arrayRemove(category);
    return waitForWrite(setDoc(this.getUserRef(userId), {mutedCategories}, {merge: true}));
  }

  private getUserRef(userId: string): DocumentReference {
    return doc(this.firebase.firestore, 'users', userId);
  }
}
