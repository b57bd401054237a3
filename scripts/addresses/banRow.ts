import {z} from 'zod';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** A spreadsheet drops the leading zero of "01000". */
function restoreLeadingZero(code: string): string {
  return /^\d{4}$/.test(code) ? `0${code}` : code;
}

/** Empty for an address that has no position yet. */
const coordinateSchema = z
  .string()
  .regex(/^([-+]?\d+([.,]\d+)?(e[-+]?\d+)?)?$/i, 'must be in decimal degrees')
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));

/** The columns of a BAN file that the import reads. */
export const banRowSchema = z.object({
  numero: z
    .string()
    .regex(/^\d{1,5}$/, 'must be a whole number')
    .transform(Number),
  rep: z.string().toLowerCase(),
  nom_voie: z
    .string()
    .min(1, 'must not be empty')
    .refine((name) => !name.includes(REPLACEMENT_CHARACTER), 'is not UTF-8: save the file as UTF-8')
    .transform((name) =>
      name
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    ),
  code_postal: z
    .string()
    .regex(/^(\d{4,5})?$/, 'must have 5 digits')
    .transform(restoreLeadingZero),
  code_insee: z
    .string()
    .toUpperCase()
    .regex(/^(\d{1,2}|2A|2B)\d{3}$/, 'must be a 5-character INSEE code')
    .transform(restoreLeadingZero),
  code_insee_ancienne_commune: z.string().default(''),
  lon: coordinateSchema,
  lat: coordinateSchema,
});

export type BanRow = z.infer<typeof banRowSchema>;

export const REQUIRED_COLUMNS = [
  'numero',
  'rep',
  'nom_voie',
  'code_postal',
  'code_insee',
  'lon',
  'lat',
];
