import {chunk} from 'es-toolkit';
import type {Query} from 'firebase-admin/firestore';

import {PAGE_SIZE, readPages} from '../firestore/paging';
import {getGroupMembersRef, getParticipationsRef} from '../firestore/references';
import type {Audience} from './enqueueNotification';

interface AudienceScope {
  activityId?: string;
  groupId?: string;
}

async function* readUserIdPages(query: Query, excludedUserId: string | null) {
  for await (const page of readPages(query.select())) {
    const userIds = page.map(({id}) => id).filter((userId) => userId !== excludedUserId);
    if (userIds.length > 0) {
      yield userIds;
    }
  }
}

/** Yields the audience's current user ids, in pages that are never empty. */
export async function* readAudiencePages(
  audience: Audience,
  {activityId, groupId}: AudienceScope,
): AsyncGenerator<string[]> {
  if (audience.type === 'users') {
    yield* chunk([...new Set(audience.userIds)], PAGE_SIZE);
  } else if (audience.type === 'participants' && activityId) {
    const query = getParticipationsRef(activityId).where('status', 'in', audience.statuses);
    yield* readUserIdPages(query, audience.excludedUserId);
  } else if (audience.type === 'groupMembers' && groupId) {
    const query = getGroupMembersRef(groupId).where('status', '==', 'active');
    yield* readUserIdPages(query, audience.excludedUserId);
  } else {
    throw new Error(`The audience ${audience.type} lacks its activityId or groupId`);
  }
}
