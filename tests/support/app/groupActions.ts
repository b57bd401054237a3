import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {getGroupSearchKeys} from '@sillage/domain/groups/groupSearch';
import {buildGroup, buildGroupMember} from '@tests/support/documentFactories';
import {writeDocument} from './emulatorData';
import {createMember} from './testMembers';

export function storeMembership(groupId: string, overrides: Partial<GroupMember>) {
  const membership = buildGroupMember({groupId, ...overrides});
  return writeDocument(`groups/${groupId}/members/${membership.userId}`, membership);
}

/** Camille is the admin. Nora's membership has the given status, or does not exist. */
export async function createClub(
  status: GroupMember['status'] | null,
  overrides: Partial<Group> = {},
) {
  const [admin, member] = await Promise.all([
    createMember({alias: 'Camille'}),
    createMember({alias: 'Nora'}),
  ]);
  const memberCount = status === 'active' ? 2 : 1;
  const group = buildGroup({adminId: admin.uid, memberCount, ...overrides});
  await Promise.all([
    writeDocument(`groups/${group.id}`, {...group, searchKeys: getGroupSearchKeys(group)}),
    storeMembership(group.id, {userId: admin.uid, alias: 'Camille', role: 'admin'}),
    status && storeMembership(group.id, {userId: member.uid, alias: 'Nora', status}),
  ]);
  return {admin, member, groupId: group.id, path: `groups/${group.id}`};
}
