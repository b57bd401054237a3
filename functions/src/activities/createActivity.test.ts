import {randomUUID} from 'node:crypto';

import {activitySchema} from '@sillage/domain/activities/activity';
import type {TrainingPlan} from '@sillage/domain/activities/trainingPlan';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  addGroup,
  addGroupMember,
  addParticipant,
  listEventsOfKind,
  loadActivity,
  loadDetails,
  loadParticipation,
  publishActivity,
  publishActivityAs,
  publishGroupOuting,
} from '@tests/support/lifecycleFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import {omit, range} from 'es-toolkit';

import {getActivitiesRef} from '../firestore/references';

setUpBackend();

const PREMIUM = {premiumUntil: new Date('2028-01-01T00:00:00Z')};
const TRAINING_PLAN: TrainingPlan = {
  warmUpMin: 15,
  sets: [{repeatCount: 8, effort: 400, effortUnit: 'm', recoverySec: 90}],
  coolDownMin: 10,
};

function createIds(idCount: number) {
  return range(idCount).map(() => randomUUID());
}

async function listActivities() {
  const {docs} = await getActivitiesRef().orderBy('startAt').get();
  return docs.map((snapshot) => snapshot.data());
}

async function loadRawActivity(activityId: string) {
  const snapshot = await getActivitiesRef().doc(activityId).withConverter(null).get();
  return snapshot.data() ?? {};
}

describe('stored documents', () => {
  test('publishes an open, listed activity that counts the organiser', async () => {
    const activity = await publishActivity();

    expect(await loadActivity(activity)).toMatchObject({
      status: 'open',
      isListed: true,
      acceptedCount: 1,
      areaLabel: 'Annecy',
      endAt: new Date('2027-03-04T07:10:00Z'),
    });
  });

  test('stores no public field outside activitySchema', async () => {
    const {activityId} = await publishActivity();

    const fieldNames = Object.keys(await loadRawActivity(activityId));

    expect(fieldNames.sort()).toEqual(Object.keys(activitySchema.shape).sort());
  });

  test('stores one public document for different organisers and points in a grid cell', async () => {
    const first = await publishActivity({meetLat: 45.8976, meetLon: 6.1276, meetLabel: 'Quay'});
    const second = await publishActivityAs(await storeMember({phone: null}), {
      meetLat: 45.9024,
      meetLon: 6.1324,
    });

    expect(omit(await loadRawActivity(first.activityId), ['id'])).toEqual(
      omit(await loadRawActivity(second.activityId), ['id']),
    );
  });

  test('looks the commune up from the snapped centre', async () => {
    const findNearestCommune = jest.fn(dependencies.addressDirectory.findNearestCommune);
    dependencies.addressDirectory = {...dependencies.addressDirectory, findNearestCommune};

    await publishActivity({meetLat: 45.8992, meetLon: 6.1294});

    expect(findNearestCommune.mock.calls).toEqual([[{lat: 45.9, lon: 6.13}]]);
  });

  test('stores the organiser and the exact point in the private details', async () => {
    const activity = await publishActivity();

    expect(await loadDetails(activity)).toMatchObject({
      organiserId: activity.organiser.uid,
      organiserAlias: 'Camille',
      meetLat: 45.8992,
      meetLon: 6.1294,
      meetPrecision: 'exact',
    });
  });

  test('gives the organiser an accepted participation', async () => {
    const activity = await publishActivity();

    expect(await loadParticipation(activity, activity.organiser)).toMatchObject({
      role: 'organiser',
      status: 'accepted',
    });
  });

  test('stores 06:30 in La Réunion as 02:30Z, with its time zone', async () => {
    const activity = await publishActivity({
      meetLat: -20.8823,
      meetLon: 55.4504,
      startAt: '2027-03-04T06:30:00+04:00',
    });

    expect(await loadActivity(activity)).toMatchObject({
      startAt: new Date('2027-03-04T02:30:00Z'),
      timeZone: 'Indian/Reunion',
    });
  });

  test.each([
    ['outing', {raceName: null, raceInfo: null, trainingPlan: null}],
    ['race', {raceName: 'Maxi-Race', raceInfo: 'example.org', trainingPlan: null}],
    ['training', {raceName: null, raceInfo: null, trainingPlan: TRAINING_PLAN}],
  ] as const)('keeps only the fields of type %s', async (type, expectedFields) => {
    const activity = await publishActivity({
      type,
      raceName: 'Maxi-Race',
      raceInfo: 'example.org',
      trainingPlan: TRAINING_PLAN,
    });

    expect(await loadActivity(activity)).toMatchObject(expectedFields);
  });
});

describe('refusals', () => {
  test.each([
    ['2027-03-01T09:14:59Z', 'start_too_soon'],
    ['2028-02-29T09:00:01Z', 'start_too_late'],
  ])('rejects startAt %s with %s', async (startAt, expectedCode) => {
    await expect(publishActivity({startAt})).rejects.toMatchObject({
      details: {fieldErrors: {startAt: expectedCode}},
    });
  });

  test.each(['2027-03-01T09:15:00Z', '2028-02-29T09:00:00Z'])('accepts %s', async (startAt) => {
    await expect(publishActivity({startAt})).resolves.toBeDefined();
  });

  test('rejects a point outside every territory with outside_coverage', async () => {
    await expect(publishActivity({meetLat: 40.4, meetLon: -3.7})).rejects.toMatchObject({
      details: {fieldErrors: {meetLat: 'outside_coverage'}},
    });
  });

  test('rejects a point without a nearby commune with outside_coverage', async () => {
    dependencies.addressDirectory = {search: async () => [], findNearestCommune: async () => null};

    await expect(publishActivity({meetLat: 45.5, meetLon: -4})).rejects.toMatchObject({
      details: {fieldErrors: {meetLat: 'outside_coverage'}},
    });
  });

  test('rejects with profile_required when the caller has no profile', async () => {
    await expect(publishActivityAs({uid: randomUUID()})).rejects.toMatchObject({
      details: {reason: 'profile_required'},
    });
  });

  test("rejects with not_allowed when activityId is another member's activity", async () => {
    const {activityId} = await publishActivity();

    await expect(publishActivity({activityId})).rejects.toMatchObject({
      details: {reason: 'not_allowed'},
    });
  });

  test('rejects the 101st activity of a day with rate_limited', async () => {
    const organiser = await storeMember(PREMIUM);
    for (const repeatActivityIds of range(10).map(() => createIds(9))) {
      await publishActivityAs(organiser, {repeatActivityIds});
    }

    await expect(publishActivityAs(organiser)).rejects.toMatchObject({
      details: {reason: 'rate_limited'},
    });
  });
});

describe('retries', () => {
  test('creates one activity for two concurrent calls with one activityId', async () => {
    const organiser = await storeMember();
    const activityId = randomUUID();

    await Promise.all(range(2).map(() => publishActivityAs(organiser, {activityId})));

    expect(await listActivities()).toHaveLength(1);
  });

  test('keeps the stored activity when the call is retried', async () => {
    const activity = await publishActivity();
    await addParticipant(activity);

    await publishActivityAs(activity.organiser, activity.payload);

    expect(await loadActivity(activity)).toMatchObject({acceptedCount: 2});
  });

  test('resolves the retry of the call that reached the free limit', async () => {
    const {organiser, payload} = await publishActivity({repeatActivityIds: createIds(2)});

    await publishActivityAs(organiser, payload);

    expect(await listActivities()).toHaveLength(3);
  });
});

describe('group outings', () => {
  test('defaults to members-only and unlisted, with the name of the group', async () => {
    const outing = await publishGroupOuting();

    expect(await loadActivity(outing)).toMatchObject({
      groupName: 'Randonneurs du Lac',
      visibility: 'members',
      isListed: false,
    });
  });

  test('lists a public outing', async () => {
    const outing = await publishGroupOuting({visibility: 'public'});

    expect(await loadActivity(outing)).toMatchObject({visibility: 'public', isListed: true});
  });

  test('ignores visibility without a group', async () => {
    const activity = await publishActivity({visibility: 'members'});

    expect(await loadActivity(activity)).toMatchObject({visibility: 'public'});
  });

  test('rejects a pending group member with group_members_only', async () => {
    const groupId = await addGroup();
    const member = await addGroupMember(groupId, 'pending');

    await expect(publishActivityAs(member, {groupId})).rejects.toMatchObject({
      details: {reason: 'group_members_only'},
    });
  });

  test('notifies the other group members once for a series', async () => {
    const {activityId, groupId, organiser} = await publishGroupOuting({
      repeatActivityIds: createIds(2),
    });

    expect(await listEventsOfKind('groupOutingPosted')).toMatchObject([
      {
        audience: {type: 'groupMembers', excludedUserId: organiser.uid},
        content: {activityId, groupId},
      },
    ]);
  });
});

describe('weekly series', () => {
  test('keeps 09:00 in Paris across the change to summer time', async () => {
    await publishActivity({startAt: '2027-03-21T09:00:00+01:00', repeatActivityIds: createIds(1)});

    expect(await listActivities()).toMatchObject([
      {startAt: new Date('2027-03-21T08:00:00Z')},
      {startAt: new Date('2027-03-28T07:00:00Z')},
    ]);
  });

  test.each([
    ['exceeds the free limit', {repeatActivityIds: createIds(3)}, 'free_limit_reached'],
    ['repeats an id', {repeatActivityIds: ['repeated', 'repeated']}, 'invalid_input'],
    [
      'ends beyond 365 days',
      {startAt: '2028-02-28T09:00:00Z', repeatActivityIds: createIds(1)},
      'invalid_input',
    ],
  ])('creates nothing when the series %s', async (_case, fields, expectedReason) => {
    await expect(publishActivity(fields)).rejects.toMatchObject({
      details: {reason: expectedReason},
    });
    expect(await listActivities()).toEqual([]);
  });

  test("does not overwrite another member's activity", async () => {
    const {activityId} = await publishActivity();

    await expect(publishActivity({repeatActivityIds: [activityId]})).rejects.toMatchObject({
      details: {reason: 'not_allowed'},
    });
  });
});
