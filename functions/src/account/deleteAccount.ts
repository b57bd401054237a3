import type {CallableInput} from '@sillage/domain/callables/callables';
import {addMinutes} from 'date-fns';

import type {Caller, Dependencies} from '../Dependencies';
import {findDocument, runTransaction} from '../firestore/transactions';
import {eraseAccount} from './eraseAccount';
import {getTombstonesRef} from './tombstones';

/** Longer than any callable's timeout, so that no call of this member is still running. */
const RETRY_DELAY_MINUTES = 10;

export async function deleteAccount(
  dependencies: Pick<Dependencies, 'clock'>,
  {uid}: Caller,
  input: CallableInput<'deleteAccount'>,
): Promise<void> {
  const now = dependencies.clock.getNow();
  const reference = getTombstonesRef().doc(uid);
  const {shouldEraseMessages} = await runTransaction(async (transaction) => {
    const previous = await findDocument(transaction, reference);
    const tombstone = {
      state: 'deleted',
      shouldEraseMessages: Boolean(previous?.shouldEraseMessages || input.shouldEraseMessages),
      retryAt: addMinutes(now, RETRY_DELAY_MINUTES),
      createdAt: previous?.createdAt ?? now,
    } as const;
    transaction.set(reference, tombstone);
    return tombstone;
  });

  await eraseAccount(dependencies, uid, shouldEraseMessages);
}
