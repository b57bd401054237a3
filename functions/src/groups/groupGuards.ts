import type {Group, GroupMember} from '@sillage/domain/groups/group';

import {createRefusal} from '../runtime/refusals';

/** Check this before anything about another member, so that a known uid cannot be probed. */
export function assertAdmin({id, adminId}: Group, callerId: string): void {
  if (adminId !== callerId) {
    throw createRefusal('not_allowed', `The caller is not the admin of groups/${id}`);
  }
}

export function assertNotAdmin({id, adminId}: Group, userId: string): void {
  if (adminId === userId) {
    throw createRefusal('admin_cannot_leave', `The admin role of groups/${id} is not transferred`);
  }
}

export function assertPending(membership: GroupMember | null): asserts membership is GroupMember {
  if (membership?.status !== 'pending') {
    throw createRefusal('request_not_pending', 'The membership is not pending');
  }
}

export function assertActive(membership: GroupMember | null): asserts membership is GroupMember {
  if (membership?.status !== 'active') {
    throw createRefusal('not_found', 'No active membership has this userId');
  }
}
