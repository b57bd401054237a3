import {randomUUID} from 'node:crypto';

import {LIMITS} from '@sillage/domain/limits';
import {NOTIFICATION_CATEGORIES} from '@sillage/domain/notifications/notification';
import {LEVELS} from '@sillage/domain/sports/level';
import {localeSchema} from '@sillage/domain/users/locale';
import {profileInputSchema} from '@sillage/domain/users/profileInput';
import {buildUser} from '@tests/support/documentFactories';
import {omit} from 'es-toolkit';
import {deleteField, doc, type DocumentData, serverTimestamp, setDoc} from 'firebase/firestore';

import {COMMUNITY} from './support/community';
import {
  ALLOWED,
  connectSignedIn,
  DENIED,
  getOutcome,
  setUpRules,
  storeDocuments,
} from './support/rulesEnvironment';
import {expectAllowedOnlyFor} from './support/viewers';

setUpRules(COMMUNITY);

const REQUIRED_FIELDS = {
  alias: 'Nora',
  sports: ['trail'],
  level: 'expert',
  createdAt: serverTimestamp(),
};

function mergeProfile(uid: string, fields: DocumentData, callerId = uid) {
  return getOutcome(setDoc(doc(connectSignedIn(callerId), 'users', uid), fields, {merge: true}));
}

async function storeProfile() {
  const user = buildUser({premiumUntil: new Date('2027-01-01'), pushId: 'ios:token'});
  await storeDocuments({[`users/${user.id}`]: user});
  return user.id;
}

function buildText(length: number) {
  return 'é'.repeat(length);
}

function buildEmailAddress(length: number) {
  return '@example.org'.padStart(length, 'a');
}

describe('creation', () => {
  test.each<[string, string, DocumentData]>([
    [ALLOWED, 'the required fields only', {}],
    [ALLOWED, 'the shortest alias', {alias: buildText(LIMITS.aliasMinLength)}],
    [DENIED, 'an alias below the minimum', {alias: buildText(LIMITS.aliasMinLength - 1)}],
    [ALLOWED, 'the longest alias', {alias: buildText(LIMITS.aliasMaxLength)}],
    [DENIED, 'an alias above the maximum', {alias: buildText(LIMITS.aliasMaxLength + 1)}],
    [DENIED, 'an alias of spaces', {alias: ' \t\n\u00A0\u202F\u200B\uFEFF'}],
    [DENIED, 'a list as alias', {alias: ['No', 'ra']}],
    [ALLOWED, 'no sport', {sports: []}],
    [
      ALLOWED,
      'the most sports, each of the maximum length',
      {sports: Array(LIMITS.profileSportMaxCount).fill(buildText(LIMITS.sportMaxLength))},
    ],
    [DENIED, 'too many sports', {sports: Array(LIMITS.profileSportMaxCount + 1).fill('trail')}],
    [
      DENIED,
      'a sport above the maximum length',
      {sports: ['trail', buildText(LIMITS.sportMaxLength + 1)]},
    ],
    [DENIED, 'a blank sport', {sports: ['trail', '\u00A0', 'hiking']}],
    [DENIED, 'an empty sport', {sports: ['']}],
    [DENIED, 'a sport of two lines', {sports: ['trail\nhiking']}],
    [DENIED, 'a number as sport', {sports: ['trail', 42]}],
    [DENIED, 'a string as sports', {sports: 'trail'}],
    [DENIED, 'an unknown level', {level: 'elite'}],
    [ALLOWED, 'the highest coordinates', {homeLat: 90, homeLon: 180}],
    [ALLOWED, 'the lowest coordinates', {homeLat: -90, homeLon: -180}],
    [DENIED, 'homeLat above 90', {homeLat: 90.1}],
    [DENIED, 'homeLon below -180', {homeLon: -180.1}],
    [DENIED, 'NaN as homeLat', {homeLat: NaN}],
    [DENIED, 'a string as homeLat', {homeLat: '45.9'}],
    [ALLOWED, 'the longest homeLabel', {homeLabel: buildText(LIMITS.labelMaxLength)}],
    [DENIED, 'a homeLabel above the maximum', {homeLabel: buildText(LIMITS.labelMaxLength + 1)}],
    [ALLOWED, 'a phone in E.164', {phone: '+33639981234'}],
    [DENIED, 'a phone in another format', {phone: '06 39 98 12 34'}],
    [ALLOWED, 'the longest contactEmail', {contactEmail: buildEmailAddress(LIMITS.emailMaxLength)}],
    [
      DENIED,
      'a contactEmail above the maximum',
      {contactEmail: buildEmailAddress(LIMITS.emailMaxLength + 1)},
    ],
    [DENIED, 'a contactEmail without @', {contactEmail: 'example.org'}],
    [DENIED, 'an unknown locale', {locale: 'de'}],
    [ALLOWED, 'every category muted', {mutedCategories: NOTIFICATION_CATEGORIES}],
    [DENIED, 'an unknown category', {mutedCategories: ['advertising']}],
    [
      DENIED,
      'more entries than categories',
      {mutedCategories: [...NOTIFICATION_CATEGORIES, 'groups']},
    ],
    [DENIED, 'a createdAt set by the client', {createdAt: new Date('2020-01-01')}],
    [DENIED, 'the id of another member', {id: 'organiser'}],
    [DENIED, 'premiumUntil', {premiumUntil: new Date('2099-01-01')}],
    [DENIED, 'pushId', {pushId: 'ios:token'}],
    [DENIED, 'an unknown field', {role: 'admin'}],
  ])('is %s with %s', async (expectedOutcome, _description, fields) => {
    expect(await mergeProfile(randomUUID(), {...REQUIRED_FIELDS, ...fields})).toBe(expectedOutcome);
  });

  test.each([
    ...LEVELS.map((level) => ({level})),
    ...localeSchema.options.map((locale) => ({locale})),
  ])('is allowed with %j', async (fields) => {
    expect(await mergeProfile(randomUUID(), {...REQUIRED_FIELDS, ...fields})).toBe(ALLOWED);
  });

  test.each(['alias', 'sports', 'level', 'createdAt'] as const)(
    'is denied without %s',
    async (field) => {
      expect(await mergeProfile(randomUUID(), omit(REQUIRED_FIELDS, [field]))).toBe(DENIED);
    },
  );

  test('is allowed with the output of profileInputSchema, whose unset fields are null', async () => {
    const input = profileInputSchema.parse({alias: ' Nora ', sports: [], level: 'beginner'});

    expect(await mergeProfile(randomUUID(), {...REQUIRED_FIELDS, ...input})).toBe(ALLOWED);
  });

  test.each([
    1,
    LIMITS.aliasMinLength,
    LIMITS.aliasMaxLength / 2,
    LIMITS.aliasMaxLength,
    LIMITS.aliasMaxLength + 1,
  ])('agrees with profileInputSchema on an alias of %i emoji', async (emojiCount) => {
    const alias = '🏃'.repeat(emojiCount);

    const outcome = await mergeProfile(randomUUID(), {...REQUIRED_FIELDS, alias});

    expect(outcome === ALLOWED).toBe(profileInputSchema.shape.alias.safeParse(alias).success);
  });

  test('is allowed with an id equal to the uid', async () => {
    const uid = randomUUID();

    expect(await mergeProfile(uid, {...REQUIRED_FIELDS, id: uid})).toBe(ALLOWED);
  });

  test('is denied for the uid of another member', async () => {
    expect(await mergeProfile(randomUUID(), REQUIRED_FIELDS, 'visitor')).toBe(DENIED);
  });
});

describe('update', () => {
  test('only the owner updates a profile', () =>
    expectAllowedOnlyFor(['organiser'], (firestore) =>
      setDoc(doc(firestore, 'users/organiser'), {level: 'expert'}, {merge: true}),
    ));

  test.each<[string, string, DocumentData]>([
    [ALLOWED, 'a new alias', {alias: 'Camille'}],
    [ALLOWED, 'settings only', {locale: 'fr', mutedCategories: ['carpool']}],
    [ALLOWED, 'the contact fields cleared', {phone: null, contactEmail: null}],
    [DENIED, 'a blank alias', {alias: '   '}],
    [DENIED, 'the alias deleted', {alias: deleteField()}],
    [DENIED, 'a later premiumUntil', {premiumUntil: new Date('2099-01-01')}],
    [DENIED, 'premiumUntil deleted', {premiumUntil: deleteField()}],
    [DENIED, 'another pushId', {pushId: 'ios:otherToken'}],
    [DENIED, 'another createdAt', {createdAt: serverTimestamp()}],
    [DENIED, 'an unknown field', {role: 'admin'}],
  ])('is %s with %s', async (expectedOutcome, _description, fields) => {
    const uid = await storeProfile();

    expect(await mergeProfile(uid, fields)).toBe(expectedOutcome);
  });
});
