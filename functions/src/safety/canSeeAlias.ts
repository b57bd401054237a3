import type {Thread} from '@sillage/domain/chat/message';
import type {GroupMember} from '@sillage/domain/groups/group';
import type {Participation} from '@sillage/domain/participations/participation';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {Query} from 'firebase-admin/firestore';

import {readPages} from '../firestore/paging';
import {
  getBlockedUsersRef,
  getGroupMembersRef,
  getMessagesRef,
  getParticipationsRef,
} from '../firestore/references';
import {queryUserMemberships, queryUserParticipations} from '../firestore/userQueries';

async function hasSentMessage(thread: Thread, userId: string): Promise<boolean> {
  const {empty} = await getMessagesRef(thread).where('senderId', '==', userId).limit(1).get();
  return !empty;
}

async function isVisibleInActivity(viewer: Participation, userId: string): Promise<boolean> {
  if (!isAccepted(viewer)) {
    return false;
  }
  const participation = (await getParticipationsRef(viewer.activityId).doc(userId).get()).data();
  if (!participation) {
    return false;
  }
  return (
    viewer.role === 'organiser' ||
    isAccepted(participation) ||
    hasSentMessage({threadType: 'activity', threadId: viewer.activityId}, userId)
  );
}

async function isVisibleInGroup(viewer: GroupMember, userId: string): Promise<boolean> {
  if (viewer.status !== 'active') {
    return false;
  }
  const membership = (await getGroupMembersRef(viewer.groupId).doc(userId).get()).data();
  return (
    membership?.status === 'active' ||
    (membership !== undefined && viewer.role === 'admin') ||
    hasSentMessage({threadType: 'group', threadId: viewer.groupId}, userId)
  );
}

async function hasMatch<Model>(
  query: Query<Model>,
  isMatch: (document: Model) => Promise<boolean>,
): Promise<boolean> {
  for await (const page of readPages(query)) {
    const results = await Promise.all(page.map((snapshot) => isMatch(snapshot.data())));
    if (results.includes(true)) {
      return true;
    }
  }
  return false;
}

/** Follows firestore.rules: a shared activity, a shared group, or the viewer's block list. */
export async function canSeeAlias(viewerId: string, userId: string): Promise<boolean> {
  const results = await Promise.all([
    getBlockedUsersRef(viewerId)
      .doc(userId)
      .get()
      .then(({exists}) => exists),
    hasMatch(queryUserParticipations(viewerId), (viewer) => isVisibleInActivity(viewer, userId)),
    hasMatch(queryUserMemberships(viewerId), (viewer) => isVisibleInGroup(viewer, userId)),
  ]);
  return results.includes(true);
}
