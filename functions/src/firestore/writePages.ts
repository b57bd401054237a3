import {
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';

import {readPages} from './paging';

/** Commits one batch per page of `query`, and rejects at the first failure. */
export async function writePages<Model>(
  query: Query<Model>,
  write: (batch: WriteBatch, snapshot: QueryDocumentSnapshot<Model>) => void,
): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = getFirestore().batch();
    for (const snapshot of page) {
      write(batch, snapshot);
    }
    await batch.commit();
  }
}
