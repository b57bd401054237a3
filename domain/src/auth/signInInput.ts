import {z} from 'zod';

import {LIMITS} from '../limits';
import {localeSchema} from '../users/locale';
import {emailSchema} from '../validation/fieldSchemas';

export const signInCodeRequestSchema = z.strictObject({email: emailSchema, locale: localeSchema});

export const signInCodeVerificationSchema = z.strictObject({
  email: emailSchema,
  code: z
    .string('required')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d*$/, 'code_invalid')
    .length(LIMITS.signInCodeLength, 'code_invalid'),
});
