import {z} from 'zod';

import {LIMITS} from '../limits';
import {createOptionalSchema, createTextSchema, idSchema} from '../validation/fieldSchemas';

export const participationRequestSchema = z.strictObject({
  activityId: idSchema,
  note: createOptionalSchema(
    createTextSchema(LIMITS.requestNoteMaxLength, 'request_note_too_long'),
  ),
});
