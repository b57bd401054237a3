import {z} from 'zod';

import {LIMITS} from '../limits';
import type {ValidationCode} from './validationCode';

/** A character other than white space and the zero-width characters that `trim` keeps. */
const VISIBLE_CHARACTER = /[^\s\u200B-\u200D\u2060]/;

/** Safe as one segment of a Firestore path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const isoDateSchema = z.iso.datetime({offset: true, error: 'required'});

export const latitudeSchema = z.number('required').min(-90).max(90);
export const longitudeSchema = z.number('required').min(-180).max(180);

export function createTextSchema(maxLength: number, tooLongCode: ValidationCode): z.ZodString {
  return z
    .string('required')
    .trim()
    .regex(VISIBLE_CHARACTER, 'required')
    .max(maxLength, tooLongCode);
}

export function createIntegerSchema(min: number, max: number, code: ValidationCode): z.ZodNumber {
  return z.number('required').int(code).min(min, code).max(max, code);
}

function replaceBlankWithNull<Input>(value: Input | null): Input | null {
  return typeof value === 'string' && !VISIBLE_CHARACTER.test(value) ? null : value;
}

/** A missing, null or blank value becomes null; any other value must match `schema`. */
export function createOptionalSchema<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodDefault<z.ZodType<Output | null, Input | null>> {
  return z.preprocess(replaceBlankWithNull<Input>, schema.nullable()).default(null);
}

export const labelSchema = createTextSchema(LIMITS.labelMaxLength, 'label_too_long');

export const emailSchema = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(LIMITS.emailMaxLength, 'email_invalid')
  .pipe(z.email('email_invalid'));
