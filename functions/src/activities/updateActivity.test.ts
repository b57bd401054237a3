import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  addCarpoolOffer,
  addGroup,
  addParticipant,
  addRequester,
  editActivity,
  listEventsOfKind,
  loadActivity,
  loadDetails,
  loadParticipation,
  publishActivity,
  publishActivityAs,
  publishGroupOuting,
} from '@tests/support/lifecycleFixtures';
import {TEST_NOW} from '@tests/support/TestClock';

import {cancelActivity} from './cancelActivity';

setUpBackend();

const NEXT_DAY = {startAt: '2027-03-05T06:00:00Z'};

test('stores the edit and keeps acceptedCount and createdAt', async () => {
  const activity = await publishActivity();
  await addParticipant(activity);
  const updatedAt = new Date('2027-03-02T09:00:00Z');
  dependencies.clock.setNow(updatedAt);

  await editActivity(activity, {title: 'Lake loop'});

  expect(await loadActivity(activity)).toMatchObject({
    title: 'Lake loop',
    acceptedCount: 2,
    createdAt: TEST_NOW,
    updatedAt,
  });
});

test('moves the public area with the meeting point', async () => {
  const activity = await publishActivity();

  await editActivity(activity, {meetLat: 45.7641, meetLon: 4.8357});

  expect(await loadActivity(activity)).toMatchObject({areaLat: 45.765, areaLon: 4.835});
  expect(await loadDetails(activity)).toMatchObject({meetLat: 45.7641, meetLon: 4.8357});
});

test.each([
  [NEXT_DAY, {startAt: new Date(NEXT_DAY.startAt), endAt: new Date('2027-03-05T07:10:00Z')}],
  [{durationMin: 120}, {endAt: new Date('2027-03-04T08:00:00Z')}],
])('copies the times to the participations after the edit %j', async (fields, expectedTimes) => {
  const activity = await publishActivity();
  const requester = await addRequester(activity);

  await editActivity(activity, fields);

  expect(await loadParticipation(activity, requester)).toMatchObject(expectedTimes);
});

test('counts a postponed activity toward the free limit after its former endAt', async () => {
  const activity = await publishActivity({repeatActivityIds: ['second', 'third']});
  await editActivity(activity, NEXT_DAY);
  dependencies.clock.setNow(new Date('2027-03-04T12:00:00Z'));

  await expect(publishActivityAs(activity.organiser, NEXT_DAY)).rejects.toMatchObject({
    details: {reason: 'free_limit_reached'},
  });
});

describe('notifications', () => {
  test('tells the accepted members which fields changed', async () => {
    const activity = await publishActivity();

    await editActivity(activity, {...NEXT_DAY, meetLat: 45.91, distanceKm: 15});

    expect(await listEventsOfKind('activityEdited')).toMatchObject([
      {
        audience: {statuses: ['accepted'], excludedUserId: activity.organiser.uid},
        content: {changedFields: ['date', 'meetingPoint', 'distance']},
      },
    ]);
  });

  test('notifies nobody of a new title and a 20 % longer distance', async () => {
    const activity = await publishActivity();

    await editActivity(activity, {title: 'Lake loop', distanceKm: 12});

    expect(await listEventsOfKind('activityEdited')).toEqual([]);
  });

  test('notifies once when the call is retried', async () => {
    const activity = await publishActivity();
    await editActivity(activity, NEXT_DAY);

    await editActivity(activity, NEXT_DAY);

    expect(await listEventsOfKind('activityEdited')).toHaveLength(1);
  });

  test.each([
    [NEXT_DAY, 1],
    [{meetLat: 45.91}, 1],
    [{distanceKm: 30}, 0],
  ])('after the edit %j, asks drivers %i time to check their offer', async (fields, eventCount) => {
    const activity = await publishActivity();
    await addCarpoolOffer(activity, activity.organiser);

    await editActivity(activity, fields);

    expect(await listEventsOfKind('offerNeedsCheck')).toHaveLength(eventCount);
  });
});

describe('maxParticipants', () => {
  test('sets the status to full when lowered to acceptedCount', async () => {
    const activity = await publishActivity({maxParticipants: 4});
    await addParticipant(activity);

    await editActivity(activity, {maxParticipants: 2});

    expect(await loadActivity(activity)).toMatchObject({status: 'full'});
  });

  test.each([3, null])('reopens a full activity when set to %s', async (maxParticipants) => {
    const activity = await publishActivity({maxParticipants: 2});
    await addParticipant(activity);

    await editActivity(activity, {maxParticipants});

    expect(await loadActivity(activity)).toMatchObject({status: 'open'});
  });

  test('rejects a value below acceptedCount', async () => {
    const activity = await publishActivity();
    await addParticipant(activity);
    await addParticipant(activity);

    await expect(editActivity(activity, {maxParticipants: 2})).rejects.toMatchObject({
      details: {fieldErrors: {maxParticipants: 'maximum_below_accepted'}},
    });
  });
});

describe('time rules', () => {
  test('rejects a new startAt less than 15 minutes ahead', async () => {
    const activity = await publishActivity();

    await expect(editActivity(activity, {startAt: '2027-03-01T09:14:59Z'})).rejects.toMatchObject({
      details: {fieldErrors: {startAt: 'start_too_soon'}},
    });
  });

  test('accepts an unchanged startAt until endAt', async () => {
    const activity = await publishActivity();
    dependencies.clock.setNow(new Date('2027-03-04T07:09:59.999Z'));

    await editActivity(activity, {notes: 'Coffee afterwards'});

    expect(await loadActivity(activity)).toMatchObject({notes: 'Coffee afterwards'});
  });

  test('rejects with activity_ended from endAt', async () => {
    const activity = await publishActivity();
    dependencies.clock.setNow(new Date('2027-03-04T07:10:00Z'));

    await expect(editActivity(activity, NEXT_DAY)).rejects.toMatchObject({
      details: {reason: 'activity_ended'},
    });
  });
});

describe('group', () => {
  test('rejects a different groupId', async () => {
    const outing = await publishGroupOuting();

    await expect(editActivity(outing, {groupId: await addGroup()})).rejects.toMatchObject({
      details: {fieldErrors: {groupId: 'invalid'}},
    });
  });

  test('keeps the group and the visibility when the input omits them', async () => {
    const outing = await publishGroupOuting();

    await editActivity(outing, {groupId: null});

    expect(await loadActivity(outing)).toMatchObject({groupId: outing.groupId, isListed: false});
  });

  test('lists an outing that becomes public', async () => {
    const outing = await publishGroupOuting();

    await editActivity(outing, {visibility: 'public'});

    expect(await loadActivity(outing)).toMatchObject({visibility: 'public', isListed: true});
  });
});

describe('refusals', () => {
  test('rejects an accepted participant with not_allowed', async () => {
    const activity = await publishActivity();
    const participant = await addParticipant(activity);

    await expect(editActivity({...activity, organiser: participant}, {})).rejects.toMatchObject({
      details: {reason: 'not_allowed'},
    });
  });

  test('rejects a cancelled activity with activity_cancelled', async () => {
    const activity = await publishActivity();
    await cancelActivity(dependencies, activity.organiser, activity);

    await expect(editActivity(activity, {})).rejects.toMatchObject({
      details: {reason: 'activity_cancelled'},
    });
  });

  test('rejects an unknown activityId with not_found', async () => {
    const activity = await publishActivity();

    await expect(editActivity(activity, {activityId: 'unknown'})).rejects.toMatchObject({
      details: {reason: 'not_found'},
    });
  });

  test('rejects repeatActivityIds', async () => {
    const activity = await publishActivity();

    await expect(editActivity(activity, {repeatActivityIds: ['second']})).rejects.toMatchObject({
      details: {fieldErrors: {repeatActivityIds: 'invalid'}},
    });
  });
});
