import type {Thread} from '@sillage/domain/chat/message';
import {getChatPath} from '@sillage/domain/links/paths';
import {formatChatPushBody} from '@sillage/domain/notifications/notificationText';
import type {User} from '@sillage/domain/users/user';
import {getFirestore} from 'firebase-admin/firestore';

import type {Dependencies} from '../Dependencies';
import {getBlockedUsersRef, getThreadStatesRef} from '../firestore/references';
import {readAudiencePages} from '../notifications/readAudiencePages';
import {sendPush} from '../notifications/sendPush';
import {findActiveProfiles} from '../users/findActiveProfiles';
import {recordMessage} from './recordMessage';

function readMemberPages({threadType, threadId}: Thread, senderId: string) {
  return threadType === 'group'
    ? readAudiencePages({type: 'groupMembers', excludedUserId: senderId}, {groupId: threadId})
    : readAudiencePages(
        {type: 'participants', statuses: ['accepted'], excludedUserId: senderId},
        {activityId: threadId},
      );
}

/** Leaves out the members who muted the thread or blocked the sender. */
function findRecipients(userIds: string[], threadId: string, senderId: string): Promise<User[]> {
  return getFirestore().runTransaction(
    async (transaction) => {
      const [profiles, states, blocks] = await Promise.all([
        findActiveProfiles(transaction, userIds),
        transaction.getAll(...userIds.map((userId) => getThreadStatesRef(userId).doc(threadId))),
        transaction.getAll(...userIds.map((userId) => getBlockedUsersRef(userId).doc(senderId))),
      ]);
      const excludedUserIds = new Set(
        userIds.filter((_userId, index) => states[index]?.data()?.isMuted || blocks[index]?.exists),
      );
      return profiles.filter(({id}) => !excludedUserIds.has(id));
    },
    {readOnly: true},
  );
}

export async function deliverMessage(
  {clock, pushSender}: Dependencies,
  thread: Thread,
  messageId: string,
): Promise<void> {
  const recorded = await recordMessage(thread, messageId, clock.getNow());
  if (!recorded) {
    return;
  }
  const {senderId, senderAlias, body} = recorded.message;
  if (senderId === null || senderAlias === null || body === null) {
    return;
  }
  for await (const userIds of readMemberPages(thread, senderId)) {
    await sendPush(pushSender, await findRecipients(userIds, thread.threadId, senderId), {
      category: 'messages',
      buildMessage: (locale) => ({
        title: recorded.threadTitle,
        body: formatChatPushBody(senderAlias, body, locale),
        path: getChatPath(thread),
      }),
    });
  }
}
