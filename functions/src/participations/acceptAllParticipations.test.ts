import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  addBlock,
  addGroupMember,
  addRequester,
  listEventsOfKind,
  loadActivity,
  loadParticipation,
  publishActivity,
  publishGroupOuting,
  sendRequest,
} from '@tests/support/lifecycleFixtures';
import {addMinutes} from 'date-fns';
import {range} from 'es-toolkit';

import {getGroupMembersRef} from '../firestore/references';
import {acceptAllParticipations} from './acceptAllParticipations';

setUpBackend();

/** Each request is one minute later than the previous one. */
async function addGroupRequester(outing: {activityId: string; groupId: string}) {
  const member = await addGroupMember(outing.groupId);
  dependencies.clock.setNow(addMinutes(dependencies.clock.getNow(), 1));
  await sendRequest(outing, member);
  return member;
}

test('accepts the oldest requests up to maxParticipants, in one notification', async () => {
  const outing = await publishGroupOuting({maxParticipants: 3});
  const first = await addGroupRequester(outing);
  const second = await addGroupRequester(outing);
  await addGroupRequester(outing);

  await acceptAllParticipations(dependencies, outing.organiser, outing);

  expect(await listEventsOfKind('requestAccepted')).toMatchObject([
    {audience: {userIds: [first.uid, second.uid]}},
  ]);
  expect(await loadActivity(outing)).toMatchObject({acceptedCount: 3, status: 'full'});
});

test('accepts 60 group members in one call', async () => {
  const outing = await publishGroupOuting();
  await Promise.all(range(60).map(() => addGroupRequester(outing)));

  const result = await acceptAllParticipations(dependencies, outing.organiser, outing);

  expect(result).toEqual({acceptedRequestCount: 60});
});

test('keeps the request of a non-member pending', async () => {
  const outing = await publishGroupOuting({visibility: 'public'});
  const nonMember = await addRequester(outing);

  await acceptAllParticipations(dependencies, outing.organiser, outing);

  expect(await loadParticipation(outing, nonMember)).toMatchObject({status: 'pending'});
});

test('skips a requester who has since left the group', async () => {
  const outing = await publishGroupOuting();
  const member = await addGroupRequester(outing);
  await getGroupMembersRef(outing.groupId).doc(member.uid).delete();

  const result = await acceptAllParticipations(dependencies, outing.organiser, outing);

  expect(result).toEqual({acceptedRequestCount: 0});
});

test.each([
  ['the organiser has blocked the oldest requester', 'organiser', 'requester'],
  ['the oldest requester has blocked the organiser', 'requester', 'organiser'],
] as const)('accepts the next member when %s', async (_case, blocker, blocked) => {
  const outing = await publishGroupOuting({maxParticipants: 2});
  const members = {organiser: outing.organiser, requester: await addGroupRequester(outing)};
  const next = await addGroupRequester(outing);
  await addBlock(members[blocker], members[blocked]);

  await acceptAllParticipations(dependencies, outing.organiser, outing);

  expect(await loadParticipation(outing, next)).toMatchObject({status: 'accepted'});
});

test('rejects a group member who is not the organiser with not_allowed', async () => {
  const outing = await publishGroupOuting();
  const member = await addGroupRequester(outing);

  const result = acceptAllParticipations(dependencies, member, outing);

  await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
});

test('rejects an activity without a group with not_allowed', async () => {
  const activity = await publishActivity();

  const result = acceptAllParticipations(dependencies, activity.organiser, activity);

  await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
});
