import {readSettings} from './readSettings';

const VALID_SETTINGS = {
  HASH_KEY: 'k'.repeat(32),
  IOS_BUNDLE_ID: 'fr.sillage.app',
  MAIL_FROM: 'Sillage <sillage@example.org>',
  PUSH_GATEWAY_URL: 'https://push.example.org',
  SMTP_URL: 'smtps://user:password@smtp.example.org:465',
  STORE_CREDENTIALS: '{}',
};

test('returns valid settings unchanged', () => {
  expect(readSettings(VALID_SETTINGS)).toEqual(VALID_SETTINGS);
});

test('trims the newline that ends a secret read from a file', () => {
  const settings = readSettings({...VALID_SETTINGS, SMTP_URL: `${VALID_SETTINGS.SMTP_URL}\n`});

  expect(settings.SMTP_URL).toBe(VALID_SETTINGS.SMTP_URL);
});

test.each(Object.keys(VALID_SETTINGS))('names %s when it is empty', (name) => {
  expect(() => readSettings({...VALID_SETTINGS, [name]: ''})).toThrow(
    new Error(`Invalid configuration: ${name} is not set`),
  );
});

test.each([
  ['HASH_KEY', 'short-key', 'is shorter than 32 characters'],
  ['MAIL_FROM', 'Sillage', 'holds no e-mail address'],
  ['PUSH_GATEWAY_URL', 'push.example.org', 'is not an http:// or https:// URL'],
  ['SMTP_URL', 'https://user:password@example.org', 'is not an smtp:// or smtps:// URL'],
])('rejects a malformed %s without quoting it', (name, value, problem) => {
  expect(() => readSettings({...VALID_SETTINGS, [name]: value})).toThrow(
    new Error(`Invalid configuration: ${name} ${problem}`),
  );
});
