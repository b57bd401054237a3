import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  acceptRequest,
  addBlock,
  addParticipant,
  addRequester,
  listEventsOfKind,
  loadActivity,
  loadParticipation,
  publishActivity,
  sendRequest,
} from '@tests/support/lifecycleFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import {countBy, range} from 'es-toolkit';

import {cancelActivity} from '../activities/cancelActivity';
import {refuseParticipation} from './refuseParticipation';

setUpBackend();

test("stores the member's contact and erases the note", async () => {
  const activity = await publishActivity();
  const member = await storeMember();
  await sendRequest(activity, member, 'In town this week');

  await acceptRequest(activity, member);

  expect(await loadParticipation(activity, member)).toMatchObject({
    status: 'accepted',
    note: null,
    phone: '+33639981234',
    contactEmail: 'contact@example.org',
  });
});

test('notifies the requester', async () => {
  const participant = await addParticipant(await publishActivity());

  expect(await listEventsOfKind('requestAccepted')).toMatchObject([
    {audience: {userIds: [participant.uid]}},
  ]);
});

test.each([
  [3, 'open'],
  [2, 'full'],
])('with maxParticipants %i, counts 2 and is %s', async (maxParticipants, expectedStatus) => {
  const activity = await publishActivity({maxParticipants});

  await addParticipant(activity);

  expect(await loadActivity(activity)).toMatchObject({acceptedCount: 2, status: expectedStatus});
});

test('keeps other requests pending when the activity fills', async () => {
  const activity = await publishActivity({maxParticipants: 2});
  const requester = await addRequester(activity);

  await addParticipant(activity);

  expect(await loadParticipation(activity, requester)).toMatchObject({status: 'pending'});
});

test.each([
  {requestCount: 2, maxParticipants: 2, expectedCount: 1},
  {requestCount: 20, maxParticipants: 4, expectedCount: 3},
])(
  'accepts $expectedCount of $requestCount concurrent calls with maxParticipants $maxParticipants',
  async ({requestCount, maxParticipants, expectedCount}) => {
    const activity = await publishActivity({maxParticipants});
    const requesters = await Promise.all(range(requestCount).map(() => addRequester(activity)));

    const results = await Promise.all(
      requesters.map((requester) =>
        acceptRequest(activity, requester).then(
          () => 'accepted',
          (error) => error.details.reason,
        ),
      ),
    );

    expect(countBy(results, String)).toEqual({
      accepted: expectedCount,
      activity_full: requestCount - expectedCount,
    });
    expect(await loadActivity(activity)).toMatchObject({acceptedCount: maxParticipants});
  },
);

test('counts each of 10 concurrent acceptances without maxParticipants', async () => {
  const activity = await publishActivity();
  const requesters = await Promise.all(range(10).map(() => addRequester(activity)));

  await Promise.all(requesters.map((requester) => acceptRequest(activity, requester)));

  expect(await loadActivity(activity)).toMatchObject({acceptedCount: 11});
});

test('rejects a second acceptance with request_not_pending', async () => {
  const activity = await publishActivity();
  const participant = await addParticipant(activity);

  await expect(acceptRequest(activity, participant)).rejects.toMatchObject({
    details: {reason: 'request_not_pending'},
  });
});

test('rejects with activity_started from startAt', async () => {
  const activity = await publishActivity();
  const requester = await addRequester(activity);
  dependencies.clock.setNow(new Date('2027-03-04T06:00:00Z'));

  await expect(acceptRequest(activity, requester)).rejects.toMatchObject({
    details: {reason: 'activity_started'},
  });
});

test('rejects a cancelled activity with activity_cancelled', async () => {
  const activity = await publishActivity();
  const requester = await addRequester(activity);
  await cancelActivity(dependencies, activity.organiser, activity);

  await expect(acceptRequest(activity, requester)).rejects.toMatchObject({
    details: {reason: 'activity_cancelled'},
  });
});

test.each([
  ['the organiser has blocked the requester', 'organiser', 'requester'],
  ['the requester has blocked the organiser', 'requester', 'organiser'],
] as const)('gives an ordinary refusal when %s', async (_case, blocker, blocked) => {
  const activity = await publishActivity();
  const {uid: refusedId} = await addRequester(activity);
  await refuseParticipation(dependencies, activity.organiser, {...activity, userId: refusedId});
  const members = {organiser: activity.organiser, requester: await addRequester(activity)};
  await addBlock(members[blocker], members[blocked]);

  await acceptRequest(activity, members.requester);

  expect(await loadParticipation(activity, members.requester)).toEqual({
    ...(await loadParticipation(activity, {uid: refusedId})),
    userId: members.requester.uid,
  });
  expect(await listEventsOfKind('requestRefused')).toHaveLength(2);
});
