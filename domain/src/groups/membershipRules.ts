import type {RefusalReason} from '../callables/refusal';
import {LIMITS} from '../limits';
import type {Group, GroupMember} from './group';

export function isGroupFull({memberCount}: Pick<Group, 'memberCount'>): boolean {
  return memberCount >= LIMITS.groupMemberMaxCount;
}

/** Why the member with this membership cannot ask to join, or null if they can. */
export function getMembershipRequestRefusal(
  group: Pick<Group, 'memberCount'>,
  membership: GroupMember | null,
): RefusalReason | null {
  if (membership) {
    return 'already_requested';
  }
  return isGroupFull(group) ? 'group_full' : null;
}
