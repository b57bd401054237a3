import {randomUUID} from 'node:crypto';

import {LIMITS} from '@sillage/domain/limits';
import {addMinutes, subHours} from 'date-fns';
import {omit} from 'es-toolkit';
import {
  addDoc,
  collection,
  doc,
  type DocumentData,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import {buildActivityDocuments, COMMUNITY} from './support/community';
import {
  ALLOWED,
  connectSignedIn,
  DENIED,
  getOutcome,
  setUpRules,
  storeDocuments,
} from './support/rulesEnvironment';
import {expectAllowedOnlyFor, type Viewer} from './support/viewers';

setUpRules(COMMUNITY);

function buildMessage(uid: string) {
  return {senderId: uid, senderAlias: uid, body: 'See you at 7', sentAt: serverTimestamp()};
}

function sendMessage(threadPath: string, uid: string, message: DocumentData) {
  return getOutcome(addDoc(collection(connectSignedIn(uid), threadPath, 'messages'), message));
}

test.each<[string, Viewer[]]>([
  ['activities/public', ['organiser', 'accepted']],
  ['activities/cancelled', ['organiser', 'accepted']],
  ['activities/membersOnly', ['organiser', 'accepted']],
  ['groups/club', ['groupAdmin', 'groupMember']],
])('in %s, only %j send a message', (threadPath, senders) =>
  expectAllowedOnlyFor(senders, (firestore, uid) =>
    addDoc(collection(firestore, threadPath, 'messages'), buildMessage(uid)),
  ),
);

describe.each([
  ['activities/public', 'accepted'],
  ['groups/club', 'groupMember'],
])('a message in %s', (threadPath, uid) => {
  test.each<[string, string, DocumentData]>([
    [ALLOWED, 'one character', {body: 'k'}],
    [ALLOWED, 'several lines', {body: 'Hello\n\nSee you at 7'}],
    [ALLOWED, 'the longest body', {body: 'é'.repeat(LIMITS.messageMaxLength)}],
    [DENIED, 'a body above the maximum', {body: 'é'.repeat(LIMITS.messageMaxLength + 1)}],
    [DENIED, 'an empty body', {body: ''}],
    [DENIED, 'a body of spaces', {body: ' \n\u00A0\u202F\u200B'}],
    [DENIED, 'a list as body', {body: ['Hello']}],
    [DENIED, 'the senderId of another member', {senderId: 'organiser'}],
    [DENIED, 'an alias other than that of the profile', {senderAlias: 'organiser'}],
    [DENIED, 'a sentAt set by the client', {sentAt: new Date('2020-01-01')}],
    [DENIED, 'an unknown field', {isPinned: true}],
  ])('is %s with %s', async (expectedOutcome, _description, fields) => {
    expect(await sendMessage(threadPath, uid, {...buildMessage(uid), ...fields})).toBe(
      expectedOutcome,
    );
  });

  test.each(['senderId', 'senderAlias', 'body', 'sentAt'] as const)(
    'is denied without %s',
    async (field) => {
      expect(await sendMessage(threadPath, uid, omit(buildMessage(uid), [field]))).toBe(DENIED);
    },
  );

  test.each([
    [ALLOWED, 'a uuid', randomUUID()],
    [DENIED, 'a space', 'first message'],
    [DENIED, '129 characters', 'a'.repeat(129)],
  ])('is %s with %s in its id', async (expectedOutcome, _description, messageId) => {
    const reference = doc(connectSignedIn(uid), threadPath, 'messages', messageId);

    expect(await getOutcome(setDoc(reference, buildMessage(uid)))).toBe(expectedOutcome);
  });

  test('cannot be overwritten', () =>
    expectAllowedOnlyFor([], (firestore, viewerId) =>
      setDoc(doc(firestore, threadPath, 'messages/first'), buildMessage(viewerId)),
    ));
});

test.each([
  [ALLOWED, 10],
  [DENIED, -10],
])(
  'a message is %s when the chat turns read-only in %i minutes',
  async (expectedOutcome, remainingMinutes) => {
    const activityId = randomUUID();
    const endAt = subHours(addMinutes(new Date(), remainingMinutes), LIMITS.chatWritableDays * 24);
    await storeDocuments(buildActivityDocuments(activityId, {endAt}));

    const outcome = await sendMessage(
      `activities/${activityId}`,
      'accepted',
      buildMessage('accepted'),
    );

    expect(outcome).toBe(expectedOutcome);
  },
);
