import {type InboxEntry, inboxEntrySchema} from '@sillage/domain/notifications/notification';
import {formatPushId, type PushToken} from '@sillage/domain/notifications/pushToken';
import {createCursor, type Cursor, type Page} from '@sillage/domain/page';
import {attemptAsync, withTimeout} from 'es-toolkit';
import {
  collection,
  type CollectionReference,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  type Query,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore';
import type {PushReceiver} from '@/adapters/push/PushReceiver';
import type {Observer, Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {createPage, startAfterCursor} from '../FirebaseClient/pages';
import {fetchDocuments, watchDocuments} from '../FirebaseClient/snapshots';

const PAGE_SIZE = 20;
const UNREGISTER_TIMEOUT_MS = 4000;

export class NotificationService {
  constructor(
    private readonly firebase: FirebaseClient,
    private readonly push: PushReceiver,
  ) {}

  async fetchInboxPage(userId: string, cursor: Cursor | null): Promise<Page<InboxEntry>> {
    const pageQuery = query(
      this.queryNewestFirst(userId),
      ...startAfterCursor(cursor),
      limit(PAGE_SIZE),
    );
    const items = await fetchDocuments(pageQuery, inboxEntrySchema);
    return createPage(items, PAGE_SIZE, ({createdAt, id}) => createCursor(createdAt, id));
  }

  watchLatestEntry(userId: string, observer: Observer<InboxEntry | null>): Unsubscribe {
    return watchDocuments(query(this.queryNewestFirst(userId), limit(1)), inboxEntrySchema, {
      next: ([entry]) => observer.next(entry ?? null),
      error: observer.error,
    });
  }

  markEntriesRead(userId: string, entryIds: string[]): Promise<void> {
    const batch = writeBatch(this.firebase.firestore);
    for (const entryId of entryIds) {
      batch.update(doc(this.getInboxRef(userId), entryId), {readAt: serverTimestamp()});
    }
    return batch.commit();
  }

  /** Does nothing without the permission, or when `storedPushId` is already this device's. */
  async registerDevice(storedPushId: string | null): Promise<void> {
    const token = await this.findToken();
    if (token && formatPushId(token) !== storedPushId) {
      await this.registerToken(token);
    }
  }

  registerToken(token: PushToken): Promise<void> {
    return this.firebase.callFunction('registerPushToken', token);
  }

  /** A failure is ignored: the signed-out app also deletes the device's token. */
  async unregisterDevice(): Promise<void> {
    await attemptAsync(() => withTimeout(() => this.unregisterToken(), UNREGISTER_TIMEOUT_MS));
  }

  private async unregisterToken(): Promise<void> {
    const token = await this.findToken();
    if (token) {
      await this.firebase.callFunction('unregisterPushToken', token);
    }
  }

  private async findToken(): Promise<PushToken | null> {
    return (await this.push.getPermission()) === 'granted' ? this.push.getToken() : null;
  }

  private getInboxRef(userId: string): CollectionReference {
    return collection(this.firebase.firestore, `users/${userId}/notifications`);
  }

  private queryNewestFirst(userId: string): Query {
    return query(
      this.getInboxRef(userId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
    );
  }
}
