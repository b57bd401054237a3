import {formatPushId, type PushToken} from '@sillage/domain/notifications/pushToken';

import {getUsersRef} from '../firestore/references';
import {runTransaction} from '../firestore/transactions';
import {getProfile} from '../users/getProfile';

/** A device belongs to one account at a time, so the token leaves any other user. */
export async function storePushToken(userId: string, pushToken: PushToken): Promise<void> {
  const pushId = formatPushId(pushToken);
  await runTransaction(async (transaction) => {
    await getProfile(transaction, userId);
    const holders = await transaction.get(getUsersRef().where('pushId', '==', pushId));

    for (const holder of holders.docs.filter(({id}) => id !== userId)) {
      transaction.update(holder.ref, {pushId: null});
    }
    transaction.update(getUsersRef().doc(userId), {pushId});
  });
}
