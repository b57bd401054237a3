import type {Participation} from '@sillage/domain/participations/participation';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {buildGroupMember, buildUser} from '@tests/support/documentFactories';
import {
  storeActivity,
  storeMember,
  storeParticipation,
  storeTombstone,
} from '@tests/support/storedFixtures';
import {addHours} from 'date-fns';
import {range} from 'es-toolkit';
import {getFirestore} from 'firebase-admin/firestore';

import {
  getActivityDetailsRef,
  getGroupMembersRef,
  getParticipationsRef,
} from '../firestore/references';
import {queryUserMemberships} from '../firestore/userQueries';
import {hasDenormalisedChange, propagateProfile} from './propagateProfile';

setUpBackend();

const PROFILE = {
  alias: 'Renamed',
  level: 'expert',
  phone: '+33639980000',
  contactEmail: 'new@example.org',
} as const;
const NO_CONTACT = {phone: null, contactEmail: null};

async function storeParticipant(status: Participation['status']) {
  const member = await storeMember(PROFILE);
  const activity = await storeActivity(await storeMember());
  await storeParticipation(activity, member, {status});
  const readParticipation = async () =>
    (await getParticipationsRef(activity.id).doc(member.uid).get()).data();
  return {uid: member.uid, activity, readParticipation};
}

test('updates the alias, level and contact of an accepted participation', async () => {
  const {uid, readParticipation} = await storeParticipant('accepted');

  await propagateProfile(dependencies, uid);

  expect(await readParticipation()).toMatchObject(PROFILE);
});

test.each(['pending', 'refused', 'withdrawn', 'left', 'removed'] as const)(
  'shares no contact on a participation whose status is %s',
  async (status) => {
    const {uid, readParticipation} = await storeParticipant(status);

    await propagateProfile(dependencies, uid);

    expect(await readParticipation()).toMatchObject({...PROFILE, ...NO_CONTACT});
  },
);

test('does not restore a contact once the chat is read-only', async () => {
  const {uid, activity, readParticipation} = await storeParticipant('accepted');
  dependencies.clock.setNow(addHours(activity.endAt, 7 * 24));

  await propagateProfile(dependencies, uid);

  expect(await readParticipation()).toMatchObject(NO_CONTACT);
});

test('writes nothing for an account that is being deleted', async () => {
  const {uid, readParticipation} = await storeParticipant('accepted');
  await storeTombstone(uid);

  await propagateProfile(dependencies, uid);

  expect(await readParticipation()).toMatchObject({alias: 'Nora', ...NO_CONTACT});
});

test('updates the private details of an organised activity', async () => {
  const organiser = await storeMember(PROFILE);
  const activity = await storeActivity(organiser);

  await propagateProfile(dependencies, organiser.uid);

  expect((await getActivityDetailsRef(activity.id).get()).data()).toMatchObject({
    organiserAlias: PROFILE.alias,
    organiserPhone: PROFILE.phone,
    organiserContactEmail: PROFILE.contactEmail,
  });
});

test.each([
  ['activities/a1/carpoolOffers/o1', 'driverId', 'driverAlias', 'Renamed'],
  ['activities/a1/carpoolOffers/o1/seats/u1', 'userId', 'alias', 'Renamed'],
  ['activities/a1/messages/m1', 'senderId', 'senderAlias', 'Nora'],
  ['users/u2/blockedUsers/u1', 'blockedUserId', 'alias', 'Nora'],
])('leaves %s (by %s) with %s set to %s', async (path, idField, aliasField, expectedAlias) => {
  const {uid} = await storeMember(PROFILE);
  const reference = getFirestore().doc(path);
  await reference.set({[idField]: uid, [aliasField]: 'Nora'});

  await propagateProfile(dependencies, uid);

  expect((await reference.get()).get(aliasField)).toBe(expectedAlias);
});

test('updates more group memberships than one page holds', async () => {
  const {uid} = await storeMember(PROFILE);
  const batch = getFirestore().batch();
  for (const groupId of range(201).map(String)) {
    batch.set(getGroupMembersRef(groupId).doc(uid), buildGroupMember({groupId, userId: uid}));
  }
  await batch.commit();

  await propagateProfile(dependencies, uid);

  const {docs} = await queryUserMemberships(uid).get();
  expect(docs.filter((snapshot) => snapshot.data().alias === PROFILE.alias)).toHaveLength(201);
});

test.each([
  [{alias: 'Renamed'}, true],
  [{level: 'expert'}, true],
  [{phone: null}, true],
  [{contactEmail: null}, true],
  [{pushId: 'ios:a1'}, false],
])('hasDenormalisedChange for %j is %s', (change, expected) => {
  const user = buildUser();

  expect(hasDenormalisedChange(user, {...user, ...change})).toBe(expected);
});
