import type {User} from '@sillage/domain/users/user';
import type {Transaction} from 'firebase-admin/firestore';

import {getUsersRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {createRefusal} from '../runtime/refusals';

export async function getProfile(transaction: Transaction, userId: string): Promise<User> {
  const user = await findDocument(transaction, getUsersRef().doc(userId));
  if (!user) {
    throw createRefusal('profile_required', `users/${userId} does not exist`);
  }
  return user;
}
