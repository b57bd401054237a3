import {z} from 'zod';

const HASH_KEY_MIN_LENGTH = 32;

const settingSchema = z.string('is not set').trim().min(1, {error: 'is not set', abort: true});

function createUrlSchema(protocol: RegExp, error: string): z.ZodType<string> {
  return settingSchema.pipe(z.url({protocol, error}));
}

const settingsSchema = z.object({
  HASH_KEY: settingSchema.min(
    HASH_KEY_MIN_LENGTH,
    `is shorter than ${HASH_KEY_MIN_LENGTH} characters`,
  ),
  IOS_BUNDLE_ID: settingSchema,
  MAIL_FROM: settingSchema.includes('@', {error: 'holds no e-mail address'}),
  PUSH_GATEWAY_URL: createUrlSchema(/^https?$/, 'is not an http:// or https:// URL'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'is not an smtp:// or smtps:// URL'),
  STORE_CREDENTIALS: settingSchema,
});

/** The error names each invalid setting and quotes no value, since most are secrets. */
export function readSettings(
  values: Record<string, string | undefined>,
): z.infer<typeof settingsSchema> {
  const {data, error} = settingsSchema.safeParse(values);
  if (error) {
    const problems = error.issues.map(({path, message}) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return data;
}
