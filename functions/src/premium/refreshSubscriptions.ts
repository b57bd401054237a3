import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';

import type {Dependencies} from '../Dependencies';
import {processDocuments} from '../firestore/paging';
import {runTransaction} from '../firestore/transactions';
import {getPurchasesRef, type Purchase, queryUserPurchases} from './purchases';
import {getEffectiveStatus, storePurchase} from './storePurchase';

async function refreshPurchase(
  {clock, receiptVerifier}: Dependencies,
  snapshot: QueryDocumentSnapshot<Purchase>,
): Promise<void> {
  const purchase = snapshot.data();
  const {store, receipt, userId} = purchase;
  const verifiedPurchase = await receiptVerifier.verifyReceipt({store, receipt});
  const now = clock.getNow();
  // An unknown receipt keeps its stored expiry, so a wrong bundle id cannot revoke paid time.
  const status = getEffectiveStatus(verifiedPurchase ?? purchase, now);
  // Otherwise the `expiresAt` of a refunded purchase would advance to `now` on every run.
  const isStillExpired = purchase.state === 'expired' && status.state === 'expired';
  const refreshedPurchase = isStillExpired ? purchase : {...purchase, ...status};

  await runTransaction(async (transaction) => {
    const {docs} = await transaction.get(queryUserPurchases(userId));
    // The purchase may have been verified again or deleted during the store request.
    const isUnchanged = docs.some(
      ({id, updateTime}) => id === snapshot.id && updateTime.isEqual(snapshot.updateTime),
    );
    if (isUnchanged) {
      const storedPurchases = docs.map((stored) => stored.data());
      storePurchase(transaction, refreshedPurchase, storedPurchases, now);
    }
  });
}

/** Applies renewals, grace periods, expiries and refunds. A store failure changes nothing. */
export async function refreshSubscriptions(dependencies: Dependencies): Promise<void> {
  const duePurchases = getPurchasesRef().where('refreshAt', '<=', dependencies.clock.getNow());
  await processDocuments(duePurchases, (snapshot) => refreshPurchase(dependencies, snapshot));
}
