import type {DocumentData, FirestoreDataConverter} from 'firebase-admin/firestore';
import type {z} from 'zod';

/** Parses each read with `schema`, which also turns Timestamps into Dates. */
export function createConverter<Model extends DocumentData>(
  schema: z.ZodType<Model>,
): FirestoreDataConverter<Model> {
  return {
    toFirestore: (model: DocumentData) => model,
    fromFirestore: (snapshot) => schema.parse({...snapshot.data(), id: snapshot.id}),
  };
}
