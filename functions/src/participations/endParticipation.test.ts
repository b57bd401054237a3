import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  addCarpoolOffer,
  addParticipant,
  addRequester,
  listEventsOfKind,
  loadActivity,
  loadParticipation,
  publishActivity,
  type PublishedActivity,
} from '@tests/support/lifecycleFixtures';

import {cancelActivity} from '../activities/cancelActivity';
import type {Caller} from '../Dependencies';
import {leaveActivity} from './leaveActivity';
import {removeParticipant} from './removeParticipant';

setUpBackend();

function callLeave({activityId}: PublishedActivity, member: Caller) {
  return leaveActivity(dependencies, member, {activityId});
}

function callRemove({activityId, organiser}: PublishedActivity, member: Caller) {
  return removeParticipant(dependencies, organiser, {activityId, userId: member.uid});
}

describe.each([
  ['leaveActivity', callLeave, 'left'],
  ['removeParticipant', callRemove, 'removed'],
])('%s', (_name, callHandler, expectedStatus) => {
  test(`sets the status to ${expectedStatus} and erases the contact`, async () => {
    const activity = await publishActivity();
    const participant = await addParticipant(activity);

    await callHandler(activity, participant);

    expect(await loadParticipation(activity, participant)).toMatchObject({
      status: expectedStatus,
      phone: null,
      contactEmail: null,
    });
  });

  test('reopens a full activity without accepting a pending request', async () => {
    const activity = await publishActivity({maxParticipants: 2});
    await addRequester(activity);
    const participant = await addParticipant(activity);

    await callHandler(activity, participant);

    expect(await loadActivity(activity)).toMatchObject({status: 'open', acceptedCount: 1});
  });

  test('keeps a cancelled activity cancelled', async () => {
    const activity = await publishActivity({maxParticipants: 2});
    const participant = await addParticipant(activity);
    await cancelActivity(dependencies, activity.organiser, activity);

    await callHandler(activity, participant);

    expect(await loadActivity(activity)).toMatchObject({status: 'cancelled', acceptedCount: 1});
  });

  test("cancels the member's carpool offer", async () => {
    const activity = await publishActivity();
    const participant = await addParticipant(activity);
    const offerRef = await addCarpoolOffer(activity, participant);

    await callHandler(activity, participant);

    expect((await offerRef.get()).data()).toMatchObject({status: 'cancelled'});
  });

  test('rejects the organiser with organiser_cannot_leave', async () => {
    const activity = await publishActivity();

    await expect(callHandler(activity, activity.organiser)).rejects.toMatchObject({
      details: {reason: 'organiser_cannot_leave'},
    });
  });

  test('rejects a pending member with not_allowed', async () => {
    const activity = await publishActivity();
    const requester = await addRequester(activity);

    await expect(callHandler(activity, requester)).rejects.toMatchObject({
      details: {reason: 'not_allowed'},
    });
  });
});

test('notifies the organiser when a member leaves', async () => {
  const activity = await publishActivity();

  await callLeave(activity, await addParticipant(activity));

  expect(await listEventsOfKind('participantLeft')).toMatchObject([
    {audience: {userIds: [activity.organiser.uid]}},
  ]);
});

test('notifies nobody when a member leaves an ended activity', async () => {
  const activity = await publishActivity();
  const participant = await addParticipant(activity);
  dependencies.clock.setNow(new Date('2027-03-04T07:10:00Z'));

  await callLeave(activity, participant);

  expect(await listEventsOfKind('participantLeft')).toEqual([]);
});

test('notifies a removed member', async () => {
  const activity = await publishActivity();
  const participant = await addParticipant(activity);

  await callRemove(activity, participant);

  expect(await listEventsOfKind('participantRemoved')).toMatchObject([
    {audience: {userIds: [participant.uid]}},
  ]);
});
