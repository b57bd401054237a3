import type {Message, Thread} from '@sillage/domain/chat/message';
import {addDays, max} from 'date-fns';
import {type DocumentReference, getFirestore, type Transaction} from 'firebase-admin/firestore';

import {
  getActivitiesRef,
  getActivityDetailsRef,
  getGroupsRef,
  getMessagesRef,
  getThreadStatesRef,
} from '../firestore/references';
import {findDocument, runTransaction} from '../firestore/transactions';
import {findActiveProfiles} from '../users/findActiveProfiles';

/** Outlasts the period during which Cloud Functions can redeliver a trigger. */
const MARKER_LIFETIME_DAYS = 8;

interface ThreadSummary {
  title: string;
  lastMessageAt: Date | null;
  /** The document that holds `lastMessageAt`. */
  reference: DocumentReference;
}

interface RecordedMessage {
  message: Message;
  threadTitle: string;
}

async function findThreadSummary(
  transaction: Transaction,
  {threadType, threadId}: Thread,
): Promise<ThreadSummary | null> {
  if (threadType === 'group') {
    const reference = getGroupsRef().doc(threadId);
    const group = await findDocument(transaction, reference);
    return group && {title: group.name, lastMessageAt: group.lastMessageAt, reference};
  }
  const reference = getActivityDetailsRef(threadId);
  const [activity, details] = await Promise.all([
    findDocument(transaction, getActivitiesRef().doc(threadId)),
    findDocument(transaction, reference),
  ]);
  return (
    activity && details && {title: activity.title, lastMessageAt: details.lastMessageAt, reference}
  );
}

/** Call it before the transaction's other writes: it reads first. */
async function markReadBySender(
  transaction: Transaction,
  threadId: string,
  {senderId, sentAt}: Message,
): Promise<void> {
  if (senderId === null) {
    return;
  }
  const stateRef = getThreadStatesRef(senderId).doc(threadId);
  const [[sender], state] = await Promise.all([
    findActiveProfiles(transaction, [senderId]),
    findDocument(transaction, stateRef),
  ]);
  if (sender) {
    const lastReadAt = max([sentAt, state?.lastReadAt ?? sentAt]);
    transaction.set(stateRef, {lastReadAt}, {merge: true});
  }
}

/**
 * Advances the thread's `lastMessageAt` together with the sender's `lastReadAt`. Resolves to null
 * when the message is already recorded or no longer exists, so that it is pushed at most once.
 */
export function recordMessage(
  thread: Thread,
  messageId: string,
  now: Date,
): Promise<RecordedMessage | null> {
  const {threadType, threadId} = thread;
  const markerRef = getFirestore().doc(`pushedMessages/${threadType}:${threadId}:${messageId}`);
  return runTransaction(async (transaction) => {
    const [marker, message, summary] = await Promise.all([
      transaction.get(markerRef),
      findDocument(transaction, getMessagesRef(thread).doc(messageId)),
      findThreadSummary(transaction, thread),
    ]);
    if (marker.exists || !message || !summary) {
      return null;
    }

    await markReadBySender(transaction, threadId, message);
    if (summary.lastMessageAt === null || summary.lastMessageAt < message.sentAt) {
      transaction.update(summary.reference, {lastMessageAt: message.sentAt});
    }
    transaction.create(markerRef, {expiresAt: addDays(now, MARKER_LIFETIME_DAYS)});
    return {message, threadTitle: summary.title};
  });
}
