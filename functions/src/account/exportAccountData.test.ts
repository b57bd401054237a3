import {createMemberHistory, MEMBER_DATA, PEER_DATA, signIn} from '@tests/support/accountFixtures';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {TEST_NOW} from '@tests/support/TestClock';

import {exportAccountData} from './exportAccountData';

setUpBackend();

test('contains each kind of data that the member has', async () => {
  const {member} = await createMemberHistory();
  const {email, pushToken, ...profile} = MEMBER_DATA;

  const accountData = await exportAccountData(dependencies, member);

  expect(accountData).toMatchObject({
    signInEmail: email,
    profile: {...profile, pushId: `ios:${pushToken}`},
    subscription: {state: 'active'},
    purchases: [{store: 'apple'}],
    organisedActivities: [{title: 'Sunrise on the Semnoz', meetLabel: 'Basilica car park'}],
    participations: Array(4).fill({userId: member.uid}),
    carpoolOffers: [{fromLabel: profile.homeLabel}],
    carpoolSeats: [{status: 'confirmed'}],
    administeredGroups: Array(2).fill({adminId: member.uid}),
    groupMemberships: Array(3).fill({status: 'active'}),
    messages: [{body: `Call ${profile.phone}`}, {body: 'Welcome'}],
    threadStates: [{isMuted: true}],
    notifications: expect.arrayContaining([expect.objectContaining({kind: 'requestAccepted'})]),
    blocks: [{createdAt: TEST_NOW.toISOString()}],
    reports: Array(2).fill({reason: 'spam'}),
  });
});

test('contains no data of another member', async () => {
  const {member, peer} = await createMemberHistory();

  const json = JSON.stringify(await exportAccountData(dependencies, member));

  const peerValues = [peer.uid, ...Object.values(PEER_DATA)];
  expect(peerValues.filter((value) => json.includes(value))).toEqual([]);
});

test('succeeds for an account without a profile', async () => {
  const member = await signIn(MEMBER_DATA.email);

  const accountData = await exportAccountData(dependencies, member);

  expect(accountData).toMatchObject({signInEmail: MEMBER_DATA.email, profile: null, messages: []});
});
