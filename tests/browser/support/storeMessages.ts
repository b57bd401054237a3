import {subMinutes} from 'date-fns';
import {type DocumentReference, getFirestore} from 'firebase-admin/firestore';

/** Each message is a sender's alias and a body, one minute apart. */
export async function storeMessages(activityRef: DocumentReference, messages: (string | null)[][]) {
  const batch = getFirestore().batch();
  messages.forEach(([senderAlias, body], index) => {
    const sentAt = subMinutes(new Date(), messages.length - index);
    const reference = activityRef.collection('messages').doc();
    batch.create(reference, {senderId: senderAlias, senderAlias, body, sentAt});
  });
  await batch.commit();
}
