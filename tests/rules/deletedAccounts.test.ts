import {randomUUID} from 'node:crypto';

import {buildGroupMember, buildParticipation, buildUser} from '@tests/support/documentFactories';
import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {COMMUNITY} from './support/community';
import {
  ALLOWED,
  connectSignedIn,
  DENIED,
  getOutcome,
  setUpRules,
  storeDocuments,
} from './support/rulesEnvironment';
import type {Operation} from './support/viewers';

setUpRules(COMMUNITY);

async function storeAccount() {
  const uid = randomUUID();
  await storeDocuments({
    [`users/${uid}`]: buildUser({id: uid, alias: 'Nora'}),
    [`users/${uid}/notifications/entry`]: {readAt: null},
    [`activities/public/participations/${uid}`]: buildParticipation({
      userId: uid,
      status: 'accepted',
    }),
    [`groups/club/members/${uid}`]: buildGroupMember({userId: uid}),
  });
  return uid;
}

function storeTombstone(uid: string) {
  return storeDocuments({[`deletedAccounts/${uid}`]: {deletedAt: new Date()}});
}

function sendMessage(threadPath: string): Operation {
  return (firestore, uid) =>
    addDoc(collection(firestore, threadPath, 'messages'), {
      senderId: uid,
      senderAlias: 'Nora',
      body: 'Hello',
      sentAt: serverTimestamp(),
    });
}

describe.each<[string, Operation]>([
  ['a profile update', (firestore, uid) => updateDoc(doc(firestore, 'users', uid), {alias: 'Sam'})],
  [
    'an update of readAt',
    (firestore, uid) =>
      updateDoc(doc(firestore, `users/${uid}/notifications/entry`), {readAt: serverTimestamp()}),
  ],
  [
    'a block',
    (firestore, uid) =>
      setDoc(doc(firestore, `users/${uid}/blockedUsers/left`), {
        blockedUserId: 'left',
        alias: 'Sam',
        createdAt: serverTimestamp(),
      }),
  ],
  ['an unblock', (firestore, uid) => deleteDoc(doc(firestore, `users/${uid}/blockedUsers/left`))],
  [
    'a thread state',
    (firestore, uid) => setDoc(doc(firestore, `users/${uid}/threadStates/club`), {isMuted: true}),
  ],
  ['an activity message', sendMessage('activities/public')],
  ['a group message', sendMessage('groups/club')],
])('%s', (_description, write) => {
  test('is allowed without a tombstone', async () => {
    const uid = await storeAccount();

    expect(await getOutcome(write(connectSignedIn(uid), uid))).toBe(ALLOWED);
  });

  test('is denied with a tombstone', async () => {
    const uid = await storeAccount();
    await storeTombstone(uid);

    expect(await getOutcome(write(connectSignedIn(uid), uid))).toBe(DENIED);
  });
});

test('a profile cannot be created again after its deletion', async () => {
  const uid = randomUUID();
  await storeTombstone(uid);

  const write = setDoc(doc(connectSignedIn(uid), 'users', uid), {
    alias: 'Nora',
    sports: [],
    level: 'expert',
    createdAt: serverTimestamp(),
  });

  expect(await getOutcome(write)).toBe(DENIED);
});
