import type {NotificationContent} from '@sillage/domain/notifications/notification';
import {
  getNotificationCategory,
  getNotificationPath,
} from '@sillage/domain/notifications/notificationRouting';
import {formatNotificationBody} from '@sillage/domain/notifications/notificationText';
import type {User} from '@sillage/domain/users/user';

import type {Dependencies} from '../Dependencies';
import {getInboxRef} from '../firestore/references';
import {runTransaction} from '../firestore/transactions';
import {findActiveProfiles} from '../users/findActiveProfiles';
import {getNotificationEventsRef, type NotificationEvent} from './enqueueNotification';
import {readAudiencePages} from './readAudiencePages';
import {type LocalisedPush, sendPush} from './sendPush';

/** Returns the recipients whose entry this call created: only they are due a push. */
function createInboxEntries(
  eventId: string,
  {content, createdAt}: NotificationEvent,
  userIds: string[],
): Promise<User[]> {
  const getEntryRef = (userId: string) => getInboxRef(userId).doc(eventId);
  return runTransaction(async (transaction) => {
    const [profiles, entries] = await Promise.all([
      findActiveProfiles(transaction, userIds),
      transaction.getAll(...userIds.map(getEntryRef)),
    ]);
    const notifiedUserIds = new Set(userIds.filter((_userId, index) => entries[index]?.exists));
    const recipients = profiles.filter(({id}) => !notifiedUserIds.has(id));

    for (const {id} of recipients) {
      transaction.create(getEntryRef(id), {...content, id: eventId, createdAt, readAt: null});
    }
    return recipients;
  });
}

function buildPush(content: NotificationContent): LocalisedPush {
  return {
    category: getNotificationCategory(content.kind),
    buildMessage: (locale) => ({
      title: content.title,
      body: formatNotificationBody(content, locale),
      path: getNotificationPath(content),
    }),
  };
}

/** Safe to repeat, concurrently too. The event is deleted once every page is delivered. */
export async function deliverNotification(
  {pushSender}: Dependencies,
  eventId: string,
): Promise<void> {
  const snapshot = await getNotificationEventsRef().doc(eventId).get();
  const event = snapshot.data();
  if (!event) {
    return;
  }
  for await (const userIds of readAudiencePages(event.audience, event.content)) {
    const recipients = await createInboxEntries(eventId, event, userIds);
    await sendPush(pushSender, recipients, buildPush(event.content));
  }
  await snapshot.ref.delete();
}
