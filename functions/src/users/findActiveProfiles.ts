import type {User} from '@sillage/domain/users/user';
import type {Transaction} from 'firebase-admin/firestore';

import {getTombstonesRef} from '../account/tombstones';
import {getUsersRef} from '../firestore/references';

/** Leaves out deleted and disabled accounts. `userIds` must not be empty. */
export async function findActiveProfiles(
  transaction: Transaction,
  userIds: string[],
): Promise<User[]> {
  const [profiles, tombstones] = await Promise.all([
    transaction.getAll(...userIds.map((userId) => getUsersRef().doc(userId))),
    transaction.getAll(...userIds.map((userId) => getTombstonesRef().doc(userId))),
  ]);
  return profiles
    .filter((_profile, index) => !tombstones[index]?.exists)
    .flatMap((profile) => profile.data() ?? []);
}
