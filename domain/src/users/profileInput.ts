import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';

import {LIMITS} from '../limits';
import {levelSchema} from '../sports/level';
import {sportSchema} from '../sports/sports';
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
} from '../validation/fieldSchemas';

/** Outputs E.164. A number without a country code is French. */
const phoneSchema = z.string().transform((text, context) => {
  const phoneNumber = parsePhoneNumberFromString(text, 'FR');
  if (!phoneNumber?.isValid()) {
    context.addIssue('phone_invalid');
    return z.NEVER;
  }
  return phoneNumber.number.toString();
});

export const profileInputSchema = z.strictObject({
  alias: createTextSchema(LIMITS.aliasMaxLength, 'alias_length').min(
    LIMITS.aliasMinLength,
    'alias_length',
  ),
  sports: z.array(sportSchema).max(LIMITS.profileSportMaxCount, 'too_many_sports'),
  level: levelSchema,
  homeLat: createOptionalSchema(latitudeSchema),
  homeLon: createOptionalSchema(longitudeSchema),
  homeLabel: createOptionalSchema(labelSchema),
  phone: createOptionalSchema(phoneSchema),
  contactEmail: createOptionalSchema(emailSchema),
});
export type ProfileInput = z.output<typeof profileInputSchema>;
