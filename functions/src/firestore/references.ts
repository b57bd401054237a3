import {
  type Activity,
  type ActivityDetails,
  activityDetailsSchema,
  activitySchema,
} from '@sillage/domain/activities/activity';
import {
  type CarpoolOffer,
  carpoolOfferSchema,
  type CarpoolSeat,
  carpoolSeatSchema,
} from '@sillage/domain/carpool/carpool';
import {
  getThreadPath,
  type Message,
  messageSchema,
  type Thread,
  type ThreadState,
  threadStateSchema,
} from '@sillage/domain/chat/message';
import {
  type Group,
  type GroupMember,
  groupMemberSchema,
  groupSchema,
} from '@sillage/domain/groups/group';
import {type InboxEntry, inboxEntrySchema} from '@sillage/domain/notifications/notification';
import {
  type Participation,
  participationSchema,
} from '@sillage/domain/participations/participation';
import {type BlockedUser, blockedUserSchema} from '@sillage/domain/safety/blockedUser';
import {type User, userSchema} from '@sillage/domain/users/user';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  getFirestore,
  type Query,
} from 'firebase-admin/firestore';
import type {z} from 'zod';

import {createConverter} from './createConverter';

export function getCollection<Model extends DocumentData>(
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model> {
  return getFirestore().collection(path).withConverter(createConverter(schema));
}

export function getCollectionGroup<Model extends DocumentData>(
  collectionId: string,
  schema: z.ZodType<Model>,
): Query<Model> {
  return getFirestore().collectionGroup(collectionId).withConverter(createConverter(schema));
}

export function getUsersRef(): CollectionReference<User> {
  return getCollection('users', userSchema);
}

export function getInboxRef(userId: string): CollectionReference<InboxEntry> {
  return getCollection(`users/${userId}/notifications`, inboxEntrySchema);
}

export function getBlockedUsersRef(userId: string): CollectionReference<BlockedUser> {
  return getCollection(`users/${userId}/blockedUsers`, blockedUserSchema);
}

export function getThreadStatesRef(userId: string): CollectionReference<ThreadState> {
  return getCollection(`users/${userId}/threadStates`, threadStateSchema);
}

export function getActivitiesRef(): CollectionReference<Activity> {
  return getCollection('activities', activitySchema);
}

export function getParticipationsRef(activityId: string): CollectionReference<Participation> {
  return getCollection(`activities/${activityId}/participations`, participationSchema);
}

export function getCarpoolOffersRef(activityId: string): CollectionReference<CarpoolOffer> {
  return getCollection(`activities/${activityId}/carpoolOffers`, carpoolOfferSchema);
}

export function getCarpoolSeatsRef(
  activityId: string,
  offerId: string,
): CollectionReference<CarpoolSeat> {
  return getCollection(
    `activities/${activityId}/carpoolOffers/${offerId}/seats`,
    carpoolSeatSchema,
  );
}

export function getGroupsRef(): CollectionReference<Group> {
  return getCollection('groups', groupSchema);
}

export function getGroupMembersRef(groupId: string): CollectionReference<GroupMember> {
  return getCollection(`groups/${groupId}/members`, groupMemberSchema);
}

export function getMessagesRef(thread: Thread): CollectionReference<Message> {
  return getCollection(`${getThreadPath(thread)}/messages`, messageSchema);
}

export function getActivityDetailsRef(activityId: string): DocumentReference<ActivityDetails> {
  return getCollection(`activities/${activityId}/private`, activityDetailsSchema).doc('details');
}
