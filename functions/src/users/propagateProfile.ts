import {isChatWritable} from '@sillage/domain/activities/schedule';
import type {Participation} from '@sillage/domain/participations/participation';
import type {User} from '@sillage/domain/users/user';
import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import type {Dependencies} from '../Dependencies';
import {readPages} from '../firestore/paging';
import {getActivityDetailsRef} from '../firestore/references';
import {runTransaction} from '../firestore/transactions';
import {
  queryUserMemberships,
  queryUserOffers,
  queryUserParticipations,
  queryUserSeats,
} from '../firestore/userQueries';
import {findActiveProfiles} from './findActiveProfiles';

const DENORMALISED_FIELDS = ['alias', 'level', 'phone', 'contactEmail'] as const;

export function hasDenormalisedChange(before: DocumentData, after: DocumentData): boolean {
  return DENORMALISED_FIELDS.some((field) => before[field] !== after[field]);
}

/**
 * Rereads the profile and the documents in each page's transaction, so that a late or repeated
 * trigger writes current values, and undoes no concurrent leave or account deletion.
 */
async function updateDocuments<Model>(
  userId: string,
  query: Query<Model>,
  update: (transaction: Transaction, user: User, snapshot: QueryDocumentSnapshot<Model>) => void,
): Promise<void> {
  for await (const page of readPages(query)) {
    const pageQuery = query.startAt(page[0]).endAt(page.at(-1));
    await runTransaction(async (transaction) => {
      const [[user], {docs}] = await Promise.all([
        findActiveProfiles(transaction, [userId]),
        transaction.get(pageQuery),
      ]);
      if (user) {
        docs.forEach((snapshot) => update(transaction, user, snapshot));
      }
    });
  }
}

function getSharedContact({phone, contactEmail}: User, participation: Participation, now: Date) {
  return participation.status === 'accepted' && isChatWritable(participation, now)
    ? {phone, contactEmail}
    : {phone: null, contactEmail: null};
}

function updateParticipations(userId: string, now: Date): Promise<void> {
  return updateDocuments(userId, queryUserParticipations(userId), (transaction, user, snapshot) => {
    const participation = snapshot.data();
    const contact = getSharedContact(user, participation, now);
    transaction.update(snapshot.ref, {alias: user.alias, level: user.level, ...contact});
    if (participation.role === 'organiser') {
      transaction.update(getActivityDetailsRef(participation.activityId), {
        organiserAlias: user.alias,
        organiserPhone: contact.phone,
        organiserContactEmail: contact.contactEmail,
      });
    }
  });
}

function updateAliases(userId: string, query: Query, aliasField: string): Promise<void> {
  return updateDocuments(userId, query, (transaction, {alias}, {ref}) => {
    transaction.update(ref, {[aliasField]: alias});
  });
}

/**
 * Messages keep the alias of their time. So do other members' block lists: otherwise, blocking
 * someone would be a way to follow their changes of alias.
 */
export async function propagateProfile({clock}: Dependencies, userId: string): Promise<void> {
  await Promise.all([
    updateParticipations(userId, clock.getNow()),
    updateAliases(userId, queryUserMemberships(userId), 'alias'),
    updateAliases(userId, queryUserOffers(userId), 'driverAlias'),
    updateAliases(userId, queryUserSeats(userId), 'alias'),
  ]);
}
