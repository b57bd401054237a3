import {attempt} from 'es-toolkit';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Query,
} from 'firebase/firestore';
import type {z} from 'zod';
import type {Observer, Unsubscribe} from '@/types/Observer';

// Offline, the SDK answers from its memory cache, which is empty after a restart. Everything
// here ignores such answers, so that they never overwrite the app's offline copy.

function parseSnapshot<Model>(snapshot: DocumentSnapshot, schema: z.ZodType<Model>): Model {
  return schema.parse({...snapshot.data({serverTimestamps: 'estimate'}), id: snapshot.id});
}

/** An exception that escapes a snapshot callback is fatal in a release build. */
function emitParsedValue<Value>(observer: Observer<Value>, parseValue: () => Value): void {
  const [error, result] = attempt<{value: Value}, Error>(() => ({value: parseValue()}));
  if (result) {
    observer.next(result.value);
  } else {
    observer.error(error);
  }
}

export async function fetchDocument<Model>(
  reference: DocumentReference,
  schema: z.ZodType<Model>,
): Promise<Model | null> {
  const snapshot = await getDocFromServer(reference);
  return snapshot.exists() ? parseSnapshot(snapshot, schema) : null;
}

export async function fetchDocuments<Model>(
  query: Query,
  schema: z.ZodType<Model>,
): Promise<Model[]> {
  const {docs} = await getDocsFromServer(query);
  return docs.map((snapshot) => parseSnapshot(snapshot, schema));
}

/** Reports only what the server has confirmed, and null for a missing document. */
export function watchDocument<Model>(
  reference: DocumentReference,
  schema: z.ZodType<Model>,
  observer: Observer<Model | null>,
): Unsubscribe {
  return onSnapshot(
    reference,
    {includeMetadataChanges: true},
    (snapshot) => {
      if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) {
        emitParsedValue(observer, () =>
          snapshot.exists() ? parseSnapshot(snapshot, schema) : null,
        );
      }
    },
    observer.error,
  );
}

/** Includes this device's pending writes. */
export function watchDocuments<Model>(
  query: Query,
  schema: z.ZodType<Model>,
  observer: Observer<Model[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    {includeMetadataChanges: true},
    ({docs, metadata}) => {
      if (!metadata.fromCache) {
        emitParsedValue(observer, () => docs.map((snapshot) => parseSnapshot(snapshot, schema)));
      }
    },
    observer.error,
  );
}
