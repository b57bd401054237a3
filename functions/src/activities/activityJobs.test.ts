import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  addParticipant,
  editActivity,
  listEventsOfKind,
  loadActivity,
  loadDetails,
  loadParticipation,
  publishActivity,
} from '@tests/support/lifecycleFixtures';

import {getActivitiesRef} from '../firestore/references';
import {leaveActivity} from '../participations/leaveActivity';
import type {Job} from '../runtime/FunctionFactory';
import {cancelActivity} from './cancelActivity';
import {checkMinimumParticipants} from './checkMinimumParticipants';
import {eraseExpiredContacts} from './eraseExpiredContacts';
import {markPastActivities} from './markPastActivities';
import {sendActivityReminders} from './sendActivityReminders';

setUpBackend();

const MINIMUM_CHECK_AT = '2027-03-03T06:00:00Z';
const REMINDER_AT = '2027-03-04T04:00:00Z';
const END_AT = '2027-03-04T07:10:00Z';
const CHAT_READ_ONLY_AT = '2027-03-11T07:10:00Z';

function runJobAt(job: Job, now: string) {
  dependencies.clock.setNow(new Date(now));
  return job(dependencies);
}

async function publishActivityCancelled30HoursBefore() {
  const activity = await publishActivity({minParticipants: 2});
  dependencies.clock.setNow(new Date('2027-03-03T00:00:00Z'));
  await cancelActivity(dependencies, activity.organiser, activity);
  return activity;
}

describe('checkMinimumParticipants', () => {
  async function countNoticesAt(now: string) {
    await runJobAt(checkMinimumParticipants, now);
    return (await listEventsOfKind('minimumNotReached')).length;
  }

  test.each([
    ['2027-03-03T05:59:59.999Z', 0],
    [MINIMUM_CHECK_AT, 1],
    ['2027-03-04T05:59:59.999Z', 1],
    ['2027-03-04T06:00:00Z', 0],
  ])('at %s sends %i notice', async (now, expectedCount) => {
    await publishActivity({minParticipants: 2});

    expect(await countNoticesAt(now)).toBe(expectedCount);
  });

  test('notifies the organiser alone', async () => {
    const {organiser, activityId} = await publishActivity({minParticipants: 2});

    await runJobAt(checkMinimumParticipants, MINIMUM_CHECK_AT);

    expect(await listEventsOfKind('minimumNotReached')).toMatchObject([
      {audience: {userIds: [organiser.uid]}, content: {activityId}},
    ]);
  });

  test('leaves the public document unchanged', async () => {
    const activity = await publishActivity({minParticipants: 2});
    const expectedActivity = await loadActivity(activity);

    await runJobAt(checkMinimumParticipants, MINIMUM_CHECK_AT);

    expect(await loadActivity(activity)).toEqual(expectedActivity);
  });

  test('notifies once across overlapping and later runs', async () => {
    await publishActivity({minParticipants: 2});

    await Promise.all([countNoticesAt(MINIMUM_CHECK_AT), countNoticesAt(MINIMUM_CHECK_AT)]);

    expect(await countNoticesAt(REMINDER_AT)).toBe(1);
  });

  test('notifies for an activity created inside the 24 hours', async () => {
    dependencies.clock.setNow(new Date('2027-03-03T20:00:00Z'));
    await publishActivity({minParticipants: 2});

    expect(await countNoticesAt('2027-03-03T20:10:00Z')).toBe(1);
  });

  test('sends nothing when the minimum is met', async () => {
    await addParticipant(await publishActivity({minParticipants: 2}));

    expect(await countNoticesAt(MINIMUM_CHECK_AT)).toBe(0);
  });

  test('notifies when a member leaves after a first check', async () => {
    const activity = await publishActivity({minParticipants: 2});
    const participant = await addParticipant(activity);
    await runJobAt(checkMinimumParticipants, MINIMUM_CHECK_AT);

    await leaveActivity(dependencies, participant, activity);

    expect(await countNoticesAt(REMINDER_AT)).toBe(1);
  });

  test('notifies when an edit adds a minimum', async () => {
    await editActivity(await publishActivity(), {minParticipants: 2});

    expect(await countNoticesAt(MINIMUM_CHECK_AT)).toBe(1);
  });

  test.each([
    [{startAt: '2027-03-04T12:00:00Z'}, 2],
    [{title: 'Lake loop'}, 1],
  ])('after a notice and the edit %j, has sent %i in all', async (fields, expectedCount) => {
    const activity = await publishActivity({minParticipants: 2});
    await runJobAt(checkMinimumParticipants, MINIMUM_CHECK_AT);

    await editActivity(activity, fields);

    expect(await countNoticesAt(REMINDER_AT)).toBe(expectedCount);
  });

  test('sends nothing for an activity cancelled 30 hours before the start', async () => {
    await publishActivityCancelled30HoursBefore();

    expect(await countNoticesAt(MINIMUM_CHECK_AT)).toBe(0);
  });
});

describe('sendActivityReminders', () => {
  async function countRemindersAt(now: string) {
    await runJobAt(sendActivityReminders, now);
    return (await listEventsOfKind('activityReminder')).length;
  }

  test.each([
    ['2027-03-04T03:59:59.999Z', 0],
    [REMINDER_AT, 1],
    ['2027-03-04T05:59:59.999Z', 1],
    ['2027-03-04T06:00:00Z', 0],
  ])('at %s sends %i reminder', async (now, expectedCount) => {
    await publishActivity();

    expect(await countRemindersAt(now)).toBe(expectedCount);
  });

  test('reminds the accepted members and the organiser', async () => {
    await publishActivity();

    await runJobAt(sendActivityReminders, REMINDER_AT);

    expect(await listEventsOfKind('activityReminder')).toMatchObject([
      {audience: {statuses: ['accepted'], excludedUserId: null}},
    ]);
  });

  test('reminds once across runs', async () => {
    await publishActivity();
    await runJobAt(sendActivityReminders, REMINDER_AT);

    expect(await countRemindersAt('2027-03-04T04:05:00Z')).toBe(1);
  });

  test('reminds again before a postponed start', async () => {
    const activity = await publishActivity();
    await runJobAt(sendActivityReminders, REMINDER_AT);

    await editActivity(activity, {startAt: '2027-03-05T06:00:00Z'});

    expect(await countRemindersAt('2027-03-05T04:00:00Z')).toBe(2);
  });

  test('sends nothing for an activity created inside the 2 hours', async () => {
    dependencies.clock.setNow(new Date('2027-03-04T05:00:00Z'));
    await publishActivity();

    expect(await countRemindersAt('2027-03-04T05:05:00Z')).toBe(0);
  });

  test('sends nothing for an activity cancelled 30 hours before the start', async () => {
    await publishActivityCancelled30HoursBefore();

    expect(await countRemindersAt(REMINDER_AT)).toBe(0);
  });

  test('continues after an activity that fails to parse', async () => {
    await publishActivity({activityId: 'a-corrupt'});
    await publishActivity({activityId: 'b-valid'});
    await getActivitiesRef().doc('a-corrupt').withConverter(null).update({title: null});

    await runJobAt(sendActivityReminders, REMINDER_AT);

    expect(await listEventsOfKind('activityReminder')).toMatchObject([
      {content: {activityId: 'b-valid'}},
    ]);
  });
});

describe('markPastActivities', () => {
  test.each([
    ['2027-03-04T07:09:59.999Z', 'open'],
    [END_AT, 'past'],
  ])('at %s leaves the status %s', async (now, expectedStatus) => {
    const activity = await publishActivity();

    await runJobAt(markPastActivities, now);

    expect(await loadActivity(activity)).toMatchObject({status: expectedStatus});
  });

  test('moves a full activity to past', async () => {
    const activity = await publishActivity({maxParticipants: 2});
    await addParticipant(activity);

    await runJobAt(markPastActivities, END_AT);

    expect(await loadActivity(activity)).toMatchObject({status: 'past'});
  });

  test('keeps a cancelled activity cancelled', async () => {
    const activity = await publishActivityCancelled30HoursBefore();

    await runJobAt(markPastActivities, END_AT);

    expect(await loadActivity(activity)).toMatchObject({status: 'cancelled'});
  });
});

describe('eraseExpiredContacts', () => {
  test.each([
    ['2027-03-11T07:09:59.999Z', {phone: '+33639981234', contactEmail: 'contact@example.org'}],
    [CHAT_READ_ONLY_AT, {phone: null, contactEmail: null}],
  ])("at %s leaves a participant's contact as %j", async (now, expectedContact) => {
    const activity = await publishActivity();
    const participant = await addParticipant(activity);

    await runJobAt(eraseExpiredContacts, now);

    expect(await loadParticipation(activity, participant)).toMatchObject(expectedContact);
  });

  test("erases the organiser's contact from a cancelled activity", async () => {
    const activity = await publishActivityCancelled30HoursBefore();

    await runJobAt(eraseExpiredContacts, CHAT_READ_ONLY_AT);

    expect(await loadDetails(activity)).toMatchObject({
      organiserPhone: null,
      organiserContactEmail: null,
    });
  });

  test('keeps the contacts of an activity whose endAt moved later', async () => {
    const activity = await publishActivity();
    await editActivity(activity, {durationMin: 71});

    await runJobAt(eraseExpiredContacts, CHAT_READ_ONLY_AT);

    expect(await loadDetails(activity)).toMatchObject({organiserPhone: '+33639981234'});
  });
});
