import {getFieldErrors} from '@tests/support/getFieldErrors';

import {profileInputSchema} from './profileInput';

const PROFILE = {alias: 'Nora', sports: ['trail'], level: 'intermediate'};

test.each([
  '06 39 98 12 34',
  '06.39.98.12.34',
  '06-39-98-12-34',
  '+33 6 39 98 12 34',
  '+33 (0)6 39 98 12 34',
  '0033639981234',
  '06\u00A039\u00A098\u00A012\u00A034',
  '06\u202F39\u202F98\u202F12\u202F34',
])('reads the phone number %j as +33639981234', (phone) => {
  expect(profileInputSchema.parse({...PROFILE, phone}).phone).toBe('+33639981234');
});

test.each([
  ['La Réunion', '0692 12 34 56', '+262692123456'],
  ['Guadeloupe', '0690 00 12 34', '+590690001234'],
  ['Switzerland', '+41 78 123 45 67', '+41781234567'],
])('reads a phone number from %s', (_territory, phone, expectedPhone) => {
  expect(profileInputSchema.parse({...PROFILE, phone}).phone).toBe(expectedPhone);
});

test('normalises contactEmail', () => {
  const profile = profileInputSchema.parse({...PROFILE, contactEmail: ' Nora@Example.org '});

  expect(profile.contactEmail).toBe('nora@example.org');
});

test('turns blank contact fields into null', () => {
  expect(profileInputSchema.parse({...PROFILE, phone: ' ', contactEmail: ''})).toMatchObject({
    phone: null,
    contactEmail: null,
  });
});

test.each([
  [{alias: 'No'}, {}],
  [{alias: 'a'.repeat(30)}, {}],
  [{alias: ' N '}, {alias: 'alias_length'}],
  [{alias: 'a'.repeat(31)}, {alias: 'alias_length'}],
  [{alias: '   '}, {alias: 'required'}],
  [{alias: '\u00A0\u202F\u200B\u200B'}, {alias: 'required'}],
  [{phone: '06 39'}, {phone: 'phone_invalid'}],
  [{contactEmail: 'nora@'}, {contactEmail: 'email_invalid'}],
  [{premiumUntil: '2030-01-01T00:00:00Z'}, {'': 'invalid'}],
])('the fields %j give the errors %j', (fields, expectedErrors) => {
  expect(getFieldErrors(profileInputSchema, {...PROFILE, ...fields})).toEqual(expectedErrors);
});
