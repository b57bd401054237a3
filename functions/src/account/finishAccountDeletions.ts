import type {Dependencies} from '../Dependencies';
import {processDocuments} from '../firestore/paging';
import {eraseAccount} from './eraseAccount';
import {getTombstonesRef} from './tombstones';

/**
 * Repeats each erasure once. That completes an interrupted one, and erases whatever was written
 * by a call that passed the tombstone check just before the deletion.
 */
export async function finishAccountDeletions(dependencies: Dependencies): Promise<void> {
  const dueTombstones = getTombstonesRef().where('retryAt', '<=', dependencies.clock.getNow());
  await processDocuments(dueTombstones, async (snapshot) => {
    await eraseAccount(dependencies, snapshot.id, snapshot.data().shouldEraseMessages);
    await snapshot.ref.update({retryAt: null});
  });
}
