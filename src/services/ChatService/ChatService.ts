import {
  getThreadPath,
  type Message,
  messageSchema,
  type Thread,
  type ThreadState,
  threadStateSchema,
} from '@sillage/domain/chat/message';
import {MESSAGE_PAGE_SIZE} from '@sillage/domain/chat/messageHistory';
import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  getDocFromServer,
  limit,
  orderBy,
  type Query,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  startAfter,
} from 'firebase/firestore';
import type {Observer, Unsubscribe} from '@/types/Observer';
import {getErrorReason} from '@/utils/errors/readError';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {fetchDocuments, watchDocument, watchDocuments} from '../FirebaseClient/snapshots';
import {waitForWrite} from '../FirebaseClient/waitForWrite';

interface NewMessage {
  id: string;
  senderId: string;
  senderAlias: string;
  body: string;
}

export class ChatService {
  constructor(private readonly firebase: FirebaseClient) {}

  /** The newest page, oldest message first. */
  watchLatestMessages(thread: Thread, observer: Observer<Message[]>): Unsubscribe {
    return watchDocuments(this.queryLatestMessages(thread), messageSchema, {
      next: (messages) => observer.next(messages.reverse()),
      error: observer.error,
    });
  }

  /** The page that precedes `messageId`, oldest message first. */
  async fetchMessagesBefore(thread: Thread, messageId: string): Promise<Message[]> {
    // The cursor is a snapshot because `sentAt` has microseconds, which a Date drops.
    const cursor = await getDocFromServer(doc(this.getMessagesRef(thread), messageId));
    const pageQuery = query(this.queryLatestMessages(thread), startAfter(cursor));
    const messages = await fetchDocuments(pageQuery, messageSchema);
    return messages.reverse();
  }

  /** Resolves once the message is stored, also when an earlier attempt stored the same `id`. */
  async sendMessage(thread: Thread, {id, ...fields}: NewMessage): Promise<void> {
    const reference = doc(this.getMessagesRef(thread), id);
    try {
      // Unlike `setDoc`, a transaction is never queued, so a discarded message is not sent later.
      await waitForWrite(
        runTransaction(
          this.firebase.firestore,
          async (transaction) => {
            transaction.set(reference, {...fields, sentAt: serverTimestamp()});
          },
          {maxAttempts: 1},
        ),
      );
    } catch (error) {
      // The rules deny a second write to the same id.
      const isAlreadyStored =
        getErrorReason(error) === 'not_allowed' && (await getDocFromServer(reference)).exists();
      if (!isAlreadyStored) {
        throw error;
      }
    }
  }

  watchThreadState(userId: string, threadId: string, observer: Observer<ThreadState>): Unsubscribe {
    return watchDocument(this.getThreadStateRef(userId, threadId), threadStateSchema, {
      next: (state) => observer.next(state ?? threadStateSchema.parse({})),
      error: observer.error,
    });
  }

  markThreadRead(userId: string, threadId: string): Promise<void> {
    const reference = this.getThreadStateRef(userId, threadId);
    return setDoc(reference, {lastReadAt: serverTimestamp()}, {merge: true});
  }

  setThreadMuted(userId: string, threadId: string, isMuted: boolean): Promise<void> {
    return waitForWrite(setDoc(this.getThreadStateRef(userId, threadId), {isMuted}, {merge: true}));
  }

  private getMessagesRef(thread: Thread): CollectionReference {
    return collection(this.firebase.firestore, getThreadPath(thread), 'messages');
  }

  private queryLatestMessages(thread: Thread): Query {
    return query(this.getMessagesRef(thread), orderBy('sentAt', 'desc'), limit(MESSAGE_PAGE_SIZE));
  }

  private getThreadStateRef(userId: string, threadId: string): DocumentReference {
    return doc(this.firebase.firestore, 'users', userId, 'threadStates', threadId);
  }
}
