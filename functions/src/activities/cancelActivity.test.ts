import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  addCarpoolOffer,
  addParticipant,
  listEventsOfKind,
  loadActivity,
  loadParticipation,
  publishActivity,
} from '@tests/support/lifecycleFixtures';

import {cancelActivity} from './cancelActivity';

setUpBackend();

test('sets the status to cancelled and unlists the activity', async () => {
  const activity = await publishActivity();

  await cancelActivity(dependencies, activity.organiser, activity);

  expect(await loadActivity(activity)).toMatchObject({status: 'cancelled', isListed: false});
});

test('notifies pending and accepted members, without the organiser', async () => {
  const activity = await publishActivity();

  await cancelActivity(dependencies, activity.organiser, activity);

  expect(await listEventsOfKind('activityCancelled')).toMatchObject([
    {audience: {statuses: ['pending', 'accepted'], excludedUserId: activity.organiser.uid}},
  ]);
});

test('notifies once when the call is retried', async () => {
  const activity = await publishActivity();
  await cancelActivity(dependencies, activity.organiser, activity);

  await cancelActivity(dependencies, activity.organiser, activity);

  expect(await listEventsOfKind('activityCancelled')).toHaveLength(1);
});

test('keeps participants accepted, so that the chat stays open', async () => {
  const activity = await publishActivity();
  const participant = await addParticipant(activity);

  await cancelActivity(dependencies, activity.organiser, activity);

  expect(await loadParticipation(activity, participant)).toMatchObject({status: 'accepted'});
});

test('cancels the carpool offers', async () => {
  const activity = await publishActivity();
  const offerRef = await addCarpoolOffer(activity, activity.organiser);

  await cancelActivity(dependencies, activity.organiser, activity);

  expect((await offerRef.get()).data()).toMatchObject({status: 'cancelled'});
});

test('cancels an activity until its endAt', async () => {
  const activity = await publishActivity();
  dependencies.clock.setNow(new Date('2027-03-04T07:09:59.999Z'));

  await cancelActivity(dependencies, activity.organiser, activity);

  expect(await loadActivity(activity)).toMatchObject({status: 'cancelled'});
});

test('rejects with activity_ended from endAt', async () => {
  const activity = await publishActivity();
  dependencies.clock.setNow(new Date('2027-03-04T07:10:00Z'));

  const result = cancelActivity(dependencies, activity.organiser, activity);

  await expect(result).rejects.toMatchObject({details: {reason: 'activity_ended'}});
});

test('rejects an accepted participant with not_allowed', async () => {
  const activity = await publishActivity();
  const participant = await addParticipant(activity);

  const result = cancelActivity(dependencies, participant, activity);

  await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
});
