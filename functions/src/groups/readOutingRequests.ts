import type {GroupMember} from '@sillage/domain/groups/group';
import type {Participation} from '@sillage/domain/participations/participation';
import type {Transaction} from 'firebase-admin/firestore';

import {getActivity} from '../activities/readActivity';
import {queryUserParticipations} from '../firestore/userQueries';

/** The member's pending requests on the group's members-only outings. */
export async function readOutingRequests(
  transaction: Transaction,
  {groupId, userId}: GroupMember,
): Promise<Participation[]> {
  const {docs} = await transaction.get(
    queryUserParticipations(userId).where('status', '==', 'pending'),
  );
  const requests = await Promise.all(
    docs.map(async (snapshot) => {
      const request = snapshot.data();
      return {request, activity: await getActivity(transaction, request.activityId)};
    }),
  );
  return requests
    .filter(({activity}) => activity.groupId === groupId && activity.visibility === 'members')
    .map(({request}) => request);
}
