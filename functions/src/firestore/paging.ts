import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {error as logError} from 'firebase-functions/logger';

const PAGE_SIZE = 200;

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
