import {type FieldErrors, toFieldErrors} from '@sillage/domain/validation/validationCode';
import type {z} from 'zod';

/** Empty when `input` is valid. */
export function getFieldErrors(schema: z.ZodType, input: unknown): FieldErrors {
  const {error} = schema.safeParse(input);
  return error ? toFieldErrors(error) : {};
}
