import {type CountryCode, parsePhoneNumberFromString} from 'libphonenumber-js';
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

/** Overseas departments write ten digits like the mainland, but have their own country codes. */
const OVERSEAS_PREFIXES: [RegExp, CountryCode][] = [
  [/^0(26[23]|69[23])/, 'RE'],
  // 06 39 98 is a mainland range.
  [/^0(269|639(?!98))/, 'YT'],
  [/^0(590|69[01])/, 'GP'],
  [/^0(594|694)/, 'GF'],
  [/^0(596|69[67])/, 'MQ'],
];

/** Outputs E.164. A number without a country code is French. */
const phoneSchema = z.string().transform((text, context) => {
  const compactText = text.replace(/[\s.-]/g, '');
  const overseas = OVERSEAS_PREFIXES.find(([prefix]) => prefix.test(compactText));
  const phoneNumber = parsePhoneNumberFromString(compactText, overseas?.[1] ?? 'FR');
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
