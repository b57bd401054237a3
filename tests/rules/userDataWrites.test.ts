import {
  deleteDoc,
  doc,
  type DocumentData,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {COMMUNITY} from './support/community';
import {ALLOWED, connectSignedIn, DENIED, getOutcome, setUpRules} from './support/rulesEnvironment';
import {expectAllowedOnlyFor} from './support/viewers';

setUpRules(COMMUNITY);

function writeAsOwner(path: string, fields: DocumentData) {
  return getOutcome(setDoc(doc(connectSignedIn('organiser'), path), fields, {merge: true}));
}

describe('inbox entries', () => {
  const path = 'users/organiser/notifications/entry';

  test('only the owner sets readAt', () =>
    expectAllowedOnlyFor(['organiser'], (firestore) =>
      updateDoc(doc(firestore, path), {readAt: serverTimestamp()}),
    ));

  test('nobody creates one', () =>
    expectAllowedOnlyFor([], (firestore) =>
      setDoc(doc(firestore, 'users/organiser/notifications/new'), {readAt: serverTimestamp()}),
    ));

  test.each([
    ['a string as readAt', {readAt: 'today'}],
    ['another field', {readAt: serverTimestamp(), title: 'Changed'}],
  ])('an update with %s is denied', async (_description, fields) => {
    expect(await writeAsOwner(path, fields)).toBe(DENIED);
  });
});

describe('blocked users', () => {
  const path = 'users/organiser/blockedUsers';

  function buildBlock(blockedUserId: string) {
    return {blockedUserId, alias: 'Sam', createdAt: serverTimestamp()};
  }

  test('only the owner blocks a member', () =>
    expectAllowedOnlyFor(['organiser'], (firestore) =>
      setDoc(doc(firestore, path, 'removed'), buildBlock('removed')),
    ));

  test('only the owner unblocks a member', () =>
    expectAllowedOnlyFor(['organiser'], (firestore) => deleteDoc(doc(firestore, path, 'left'))));

  test('a repeated block is allowed', async () => {
    expect(await writeAsOwner(`${path}/refused`, buildBlock('refused'))).toBe(ALLOWED);
  });

  test('a block of the owner is denied', async () => {
    expect(await writeAsOwner(`${path}/organiser`, buildBlock('organiser'))).toBe(DENIED);
  });

  test.each([
    ['a blockedUserId other than the document id', {blockedUserId: 'accepted'}],
    ['a blank alias', {alias: '  '}],
    ['a createdAt set by the client', {createdAt: new Date('2020-01-01')}],
    ['an unknown field', {note: 'Rude'}],
  ])('a block with %s is denied', async (_description, fields) => {
    expect(await writeAsOwner(`${path}/pending`, {...buildBlock('pending'), ...fields})).toBe(
      DENIED,
    );
  });
});

describe('thread states', () => {
  const path = 'users/organiser/threadStates';

  test.each(['public', 'newThread'])('only the owner writes threadStates/%s', (threadId) =>
    expectAllowedOnlyFor(['organiser'], (firestore) =>
      setDoc(doc(firestore, path, threadId), {isMuted: true}, {merge: true}),
    ),
  );

  test.each([
    [ALLOWED, 'lastReadAt only', {lastReadAt: serverTimestamp()}],
    [ALLOWED, 'null as lastReadAt', {lastReadAt: null, isMuted: false}],
    [DENIED, 'a string as lastReadAt', {lastReadAt: 'today'}],
    [DENIED, 'a string as isMuted', {isMuted: 'yes'}],
    [DENIED, 'an unknown field', {draft: 'Hello'}],
  ])('a write is %s with %s', async (expectedOutcome, description, fields) => {
    expect(await writeAsOwner(`${path}/${description}`, fields)).toBe(expectedOutcome);
  });
});
