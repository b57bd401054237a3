import {
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {error as logError} from 'firebase-functions/logger';

export const PAGE_SIZE = 200;

export async function* readPages<Model>(
  query: Query<Model>,
): AsyncGenerator<QueryDocumentSnapshot<Model>[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const {docs} = await pageQuery.get();
    if (docs.length > 0) {
      yield docs;
    }
    if (docs.length < PAGE_SIZE) {
      return;
    }
    pageQuery = query.startAfter(docs.at(-1)).limit(PAGE_SIZE);
  }
}

/** For scheduled jobs: a failing document is logged, and the next run retries it. */
export async function processDocuments<Model>(
  query: Query<Model>,
  processDocument: (snapshot: QueryDocumentSnapshot<Model>) => Promise<void>,
): Promise<void> {
  for await (const page of readPages(query)) {
    for (const snapshot of page) {
      try {
        await processDocument(snapshot);
      } catch (error) {
        logError(`Processing ${snapshot.ref.path} failed`, error);
      }
    }
  }
}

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
