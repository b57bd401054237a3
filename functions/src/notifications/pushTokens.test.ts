import {dependencies, setUpBackend} from '@tests/support/backend';
import {storeMember} from '@tests/support/storedFixtures';

import type {Caller} from '../Dependencies';
import {getUsersRef} from '../firestore/references';
import {registerPushToken} from './registerPushToken';
import {unregisterPushToken} from './unregisterPushToken';

setUpBackend();

const PUSH_TOKEN = {platform: 'ios', token: 'a1'} as const;

async function readPushId({uid}: Caller) {
  const snapshot = await getUsersRef().doc(uid).get();
  return snapshot.data()?.pushId;
}

test('registerPushToken replaces the previous token', async () => {
  const member = await storeMember({pushId: 'ios:previous'});

  await registerPushToken(dependencies, member, PUSH_TOKEN);

  expect(await readPushId(member)).toBe('ios:a1');
});

test('registerPushToken removes the token from the device’s previous account', async () => {
  const previousMember = await storeMember({pushId: 'ios:a1'});

  await registerPushToken(dependencies, await storeMember(), PUSH_TOKEN);

  expect(await readPushId(previousMember)).toBeNull();
});

test('registerPushToken rejects with profile_required before profile setup', async () => {
  const result = registerPushToken(dependencies, {uid: 'new-user'}, PUSH_TOKEN);

  await expect(result).rejects.toMatchObject({details: {reason: 'profile_required'}});
});

test.each([
  ['removes the device’s token', 'ios:a1', null],
  ['keeps another device’s token', 'android:b1', 'android:b1'],
])('unregisterPushToken %s', async (_title, pushId, expectedPushId) => {
  const member = await storeMember({pushId});

  await unregisterPushToken(dependencies, member, PUSH_TOKEN);

  expect(await readPushId(member)).toBe(expectedPushId);
});
