import type {CallableInput} from '@sillage/domain/callables/callables';

import {getActivity} from '../activities/readActivity';
import type {Caller, Dependencies} from '../Dependencies';
import {runTransaction} from '../firestore/transactions';
import {endParticipation} from './endParticipation';
import {assertAcceptedParticipant, findParticipation} from './readParticipation';

/** Also works on a cancelled or past activity, whose chat stays open to accepted members. */
export async function leaveActivity(
  {clock}: Dependencies,
  {uid: userId}: Caller,
  {activityId}: CallableInput<'leaveActivity'>,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const [activity, participation] = await Promise.all([
      getActivity(transaction, activityId),
      findParticipation(transaction, activityId, userId),
    ]);
    assertAcceptedParticipant(participation);

    await endParticipation(transaction, {activity, userId, status: 'left', now: clock.getNow()});
  });
}
