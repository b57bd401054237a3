import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import type {Precondition, Transaction} from 'firebase-admin/firestore';

import {getActivitiesRef, getActivityDetailsRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {createRefusal} from '../runtime/refusals';

function assertFound<Model>(
  document: Model,
  activityId: string,
): asserts document is NonNullable<Model> {
  if (!document) {
    throw createRefusal('not_found', `activities/${activityId} does not exist`);
  }
}

export async function getActivity(transaction: Transaction, activityId: string): Promise<Activity> {
  const activity = await findDocument(transaction, getActivitiesRef().doc(activityId));
  assertFound(activity, activityId);
  return activity;
}

/** Takes no lock: write the activity with `precondition`, in `runOptimisticTransaction`. */
export async function getUnlockedActivity(
  activityId: string,
): Promise<{activity: Activity; precondition: Precondition}> {
  const snapshot = await getActivitiesRef().doc(activityId).get();
  const activity = snapshot.data();
  assertFound(activity, activityId);
  return {activity, precondition: {lastUpdateTime: snapshot.updateTime}};
}

export async function findOrganiserId(
  transaction: Transaction,
  activityId: string,
): Promise<string | null> {
  const details = await findDocument(transaction, getActivityDetailsRef(activityId));
  return details?.organiserId ?? null;
}

/** Check this before anything about another member, so that a known uid cannot be probed. */
export function assertOrganiser(
  organiserId: string | null,
  activityId: string,
  callerId: string,
): void {
  if (organiserId !== callerId) {
    throw createRefusal('not_allowed', `The caller does not organise activities/${activityId}`);
  }
}

export async function getOrganisedDocuments(
  transaction: Transaction,
  activityId: string,
  callerId: string,
): Promise<[Activity, ActivityDetails]> {
  const [activity, details] = await Promise.all([
    getActivity(transaction, activityId),
    findDocument(transaction, getActivityDetailsRef(activityId)),
  ]);
  assertFound(details, activityId);
  assertOrganiser(details.organiserId, activityId, callerId);
  return [activity, details];
}

export async function getOrganisedActivity(
  transaction: Transaction,
  activityId: string,
  callerId: string,
): Promise<Activity> {
  const [activity] = await getOrganisedDocuments(transaction, activityId, callerId);
  return activity;
}
