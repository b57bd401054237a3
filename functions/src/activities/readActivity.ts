import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import type {Precondition, Transaction} from 'firebase-admin/firestore';

import {getActivitiesRef, getActivityDetailsRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {createRefusal} from '../runtime/refusals';

export async function getActivity(transaction: Transaction, activityId: string): Promise<Activity> {
  const activity = await findDocument(transaction, getActivitiesRef().doc(activityId));
  if (!activity) {
    throw createRefusal('not_found', `activities/${activityId} does not exist`);
  }
  return activity;
}

/** Takes no lock: write the activity with `precondition`, in `runOptimisticTransaction`. */
export async function getUnlockedActivity(
  activityId: string,
): Promise<{activity: Activity; precondition: Precondition}> {
  const snapshot = await getActivitiesRef().doc(activityId).get();
  const activity = snapshot.data();
  if (!activity) {
    throw createRefusal('not_found', `activities/${activityId} does not exist`);
  }
  return {activity, precondition: {lastUpdateTime: snapshot.updateTime}};
}

export async function getActivityDetails(
  transaction: Transaction,
  activityId: string,
): Promise<ActivityDetails> {
  const details = await findDocument(transaction, getActivityDetailsRef(activityId));
  if (!details) {
    throw createRefusal('not_found', `activities/${activityId} does not exist`);
  }
  return details;
}

export async function findOrganiserId(
  transaction: Transaction,
  activityId: string,
): Promise<string | null> {
  const details = await findDocument(transaction, getActivityDetailsRef(activityId));
  return details?.organiserId ?? null;
}

/** Check this before anything about another member, so that a known uid cannot be probed. */
export async function assertOrganiser(
  transaction: Transaction,
  activityId: string,
  callerId: string,
): Promise<void> {
  const {organiserId} = await getActivityDetails(transaction, activityId);
  if (organiserId !== callerId) {
    throw createRefusal('not_allowed', `The caller does not organise activities/${activityId}`);
  }
}

export async function getOrganisedActivity(
  transaction: Transaction,
  activityId: string,
  callerId: string,
): Promise<Activity> {
  const [activity] = await Promise.all([
    getActivity(transaction, activityId),
    assertOrganiser(transaction, activityId, callerId),
  ]);
  return activity;
}
