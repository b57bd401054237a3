import type {CallableResult} from '@sillage/domain/callables/callables';
import {omit, pick} from 'es-toolkit';
import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {findSignInEmail} from '../auth/signInAccount';
import type {Caller, Dependencies} from '../Dependencies';
import {readPages} from '../firestore/paging';
import {
  getActivitiesRef,
  getActivityDetailsRef,
  getBlockedUsersRef,
  getGroupsRef,
  getInboxRef,
  getThreadStatesRef,
  getUsersRef,
} from '../firestore/references';
import {
  queryUserMemberships,
  queryUserMessages,
  queryUserOffers,
  queryUserParticipations,
  queryUserSeats,
} from '../firestore/userQueries';
import {getSubscriptionsRef, queryUserPurchases} from '../premium/purchases';
import {getReportsRef, type Report} from '../safety/reports';

async function mapDocuments<Model, Entry>(
  query: Query<Model>,
  toEntry: (document: Model, snapshot: QueryDocumentSnapshot<Model>) => Entry | Promise<Entry>,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for await (const page of readPages(query)) {
    entries.push(
      ...(await Promise.all(page.map((snapshot) => toEntry(snapshot.data(), snapshot)))),
    );
  }
  return entries;
}

function listDocuments<Model>(query: Query<Model>): Promise<Model[]> {
  return mapDocuments(query, (document) => document);
}

async function readOrganisedActivity(activityId: string) {
  const [activity, details] = await Promise.all([
    getActivitiesRef().doc(activityId).get(),
    getActivityDetailsRef(activityId).get(),
  ]);
  return {...activity.data(), ...details.data()};
}

/** `authorId` would reveal an organiser, and `reportedText` belongs to another member. */
function toReportEntry(report: Report) {
  return {
    targetType: report.target.type,
    ...pick(report, ['reason', 'comment', 'status', 'createdAt']),
  };
}

export async function exportAccountData(
  {clock}: Dependencies,
  {uid}: Caller,
): Promise<CallableResult<'exportAccountData'>> {
  const [signInEmail, profile, subscription, participations] = await Promise.all([
    findSignInEmail(uid),
    getUsersRef().doc(uid).get(),
    getSubscriptionsRef().doc(uid).get(),
    listDocuments(queryUserParticipations(uid)),
  ]);
  const accountData = {
    exportedAt: clock.getNow(),
    userId: uid,
    signInEmail,
    profile: profile.data() ?? null,
    subscription: subscription.data() ?? null,
    purchases: await mapDocuments(queryUserPurchases(uid), (purchase) =>
      omit(purchase, ['id', 'refreshAt']),
    ),
    organisedActivities: await Promise.all(
      participations
        .filter(({role}) => role === 'organiser')
        .map(({activityId}) => readOrganisedActivity(activityId)),
    ),
    participations,
    carpoolOffers: await listDocuments(queryUserOffers(uid)),
    carpoolSeats: await listDocuments(queryUserSeats(uid)),
    administeredGroups: await listDocuments(getGroupsRef().where('adminId', '==', uid)),
    groupMemberships: await listDocuments(queryUserMemberships(uid)),
    messages: await mapDocuments(queryUserMessages(uid), (message, {ref}) => ({
      ...message,
      thread: ref.parent.parent?.path,
    })),
    threadStates: await mapDocuments(getThreadStatesRef(uid), (state, {id}) => ({
      ...state,
      threadId: id,
    })),
    notifications: await listDocuments(getInboxRef(uid)),
    // The alias and the uid of a blocked member are that member's data.
    blocks: await mapDocuments(getBlockedUsersRef(uid), ({createdAt}) => ({createdAt})),
    reports: await mapDocuments(getReportsRef().where('reporterId', '==', uid), toReportEntry),
  };
  // The callable protocol encodes a Date as an empty object.
  return JSON.parse(JSON.stringify(accountData));
}
