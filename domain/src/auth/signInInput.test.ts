import {getFieldErrors} from '@tests/support/getFieldErrors';

import {signInCodeRequestSchema, signInCodeVerificationSchema} from './signInInput';

const EMAIL = 'nora@example.org';

test.each([' Nora@Example.org ', 'NORA@EXAMPLE.ORG\n', '\u00A0nora@example.org'])(
  `reads the address %j as ${EMAIL}`,
  (email) => {
    expect(signInCodeRequestSchema.parse({email, locale: 'fr'}).email).toBe(EMAIL);
  },
);

test.each([
  [' ', 'required'],
  ['nora', 'email_invalid'],
  ['nora@example.org, sam@example.org', 'email_invalid'],
  ['nora@example.org\nBcc: sam@example.org', 'email_invalid'],
])('rejects the address %j with %s', (email, expectedCode) => {
  expect(getFieldErrors(signInCodeRequestSchema, {email, locale: 'fr'})).toEqual({
    email: expectedCode,
  });
});

test.each(['482 913', ' 482913\n', '482-913', '482\u202F913'])(
  'reads the code %j as 482913',
  (code) => {
    expect(signInCodeVerificationSchema.parse({email: EMAIL, code}).code).toBe('482913');
  },
);

test.each(['48291', '4829130', '48291a'])('rejects the code %j with code_invalid', (code) => {
  expect(getFieldErrors(signInCodeVerificationSchema, {email: EMAIL, code})).toEqual({
    code: 'code_invalid',
  });
});
