import {deleteDoc, doc, setDoc, updateDoc} from 'firebase/firestore';

import {COMMUNITY, SERVER_STATE_COLLECTIONS} from './support/community';
import {setUpRules} from './support/rulesEnvironment';
import {expectAllowedOnlyFor} from './support/viewers';

setUpRules(COMMUNITY);

describe.each([
  ['activities', 'public', {status: 'cancelled'}],
  ['activities/public/private', 'details', {organiserId: 'visitor'}],
  ['activities/public/participations', 'pending', {status: 'accepted', role: 'organiser'}],
  ['activities/public/carpoolOffers', 'offer', {seats: 8}],
  ['activities/public/carpoolOffers/offer/seats', 'accepted', {status: 'confirmed'}],
  ['groups', 'club', {adminId: 'groupMember'}],
  ['groups/club/members', 'groupMember', {role: 'admin'}],
  ['groups/club/members', 'groupPending', {status: 'active'}],
  ['subscriptions', 'organiser', {state: 'active'}],
])('%s/%s', (path, documentId, fields) => {
  test('nobody creates one under their own uid', () =>
    expectAllowedOnlyFor([], (firestore, uid) =>
      setDoc(doc(firestore, path, uid), {userId: uid, ...fields}),
    ));

  test(`nobody updates ${Object.keys(fields).join(' and ')}`, () =>
    expectAllowedOnlyFor([], (firestore) => updateDoc(doc(firestore, path, documentId), fields)));

  test('nobody deletes it', () =>
    expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, path, documentId))));
});

describe.each(SERVER_STATE_COLLECTIONS)('%s', (path) => {
  test('nobody creates a document', () =>
    expectAllowedOnlyFor([], (firestore, uid) => setDoc(doc(firestore, path, uid), {userId: uid})));

  test('nobody deletes a document', () =>
    expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, path, 'entry'))));
});

test.each([
  'users/organiser',
  'users/organiser/notifications/entry',
  'users/organiser/threadStates/public',
  'activities/public/messages/first',
  'groups/club/messages/first',
])('nobody deletes %s', (path) =>
  expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, path))),
);
