import {z} from 'zod';

const timestampSchema = z.custom<{toDate(): Date}>(
  (value) => typeof value === 'object' && value !== null && 'toDate' in value,
);

/** A date as Firestore (Timestamp), memory (Date) or the offline cache (ISO 8601) holds it. */
export const storedDateSchema = z.union([
  timestampSchema.transform((timestamp) => timestamp.toDate()),
  z.date(),
  z.iso.datetime().transform((text) => new Date(text)),
]);
