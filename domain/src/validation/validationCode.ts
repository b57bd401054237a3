import {z} from 'zod';

/** The messages of the input schemas. The app translates each one, interpolating LIMITS. */
export const VALIDATION_CODES = [
  'invalid',
  'required',
  'alias_length',
  'email_invalid',
  'phone_invalid',
  'code_invalid',
  'sport_too_long',
  'too_many_sports',
  'title_too_long',
  'label_too_long',
  'notes_too_long',
  'request_note_too_long',
  'interest_too_long',
  'too_many_interests',
  'number_invalid',
  'distance_out_of_range',
  'duration_out_of_range',
  'minimum_out_of_range',
  'maximum_out_of_range',
  'minimum_above_maximum',
  'maximum_below_accepted',
  'start_too_soon',
  'start_too_late',
  'too_many_occurrences',
  'training_value_out_of_range',
  'outside_coverage',
  'message_too_long',
  'seats_out_of_range',
  'departure_after_start',
  'departure_in_past',
  'seats_below_confirmed',
  'group_name_length',
  'query_too_long',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** Keyed by the field's dotted path; the empty key is the input as a whole. */
export type FieldErrors = Record<string, ValidationCode>;

/** Zod's own messages, such as a wrong type, become `invalid`. */
export const validationCodeSchema = z.enum(VALIDATION_CODES).catch('invalid');

export function toFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.')] ??= validationCodeSchema.parse(issue.message);
  }
  return fieldErrors;
}
