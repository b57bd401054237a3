import {type DocumentReference, getFirestore, type Transaction} from 'firebase-admin/firestore';

/** The default of 5 is too few when many members act on one activity at once. */
const MAX_ATTEMPTS = 12;

export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(update, {maxAttempts: MAX_ATTEMPTS});
}

export async function findDocument<Model>(
  transaction: Transaction,
  reference: DocumentReference<Model>,
): Promise<Model | null> {
  const snapshot = await transaction.get(reference);
  return snapshot.data() ?? null;
}

/** Reads several documents in one request. */
export async function findDocuments<Models extends unknown[]>(
  transaction: Transaction,
  ...references: {[Index in keyof Models]: DocumentReference<Models[Index]>}
): Promise<{[Index in keyof Models]: Models[Index] | null}> {
  const snapshots = await transaction.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data() ?? null) as {
    [Index in keyof Models]: Models[Index] | null;
  };
}
