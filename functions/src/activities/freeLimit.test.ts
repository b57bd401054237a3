import {dependencies, setUpBackend} from '@tests/support/backend';
import {addParticipant, publishActivityAs} from '@tests/support/lifecycleFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {range} from 'es-toolkit';

import {getActivitiesRef} from '../firestore/references';
import {cancelActivity} from './cancelActivity';

setUpBackend();

const PREMIUM = {premiumUntil: new Date('2028-01-01T00:00:00Z')};
const NEXT_WEEK = {startAt: '2027-03-11T06:00:00Z'};

async function listActivities() {
  const {docs} = await getActivitiesRef().orderBy('startAt').get();
  return docs.map((snapshot) => snapshot.data());
}

describe('free limit', () => {
  const LIMIT_REFUSAL = {details: {reason: 'free_limit_reached'}};

  async function publishThreeActivities(profile = {}) {
    const organiser = await storeMember(profile);
    await publishActivityAs(organiser, NEXT_WEEK);
    await publishActivityAs(organiser, NEXT_WEEK);
    return publishActivityAs(organiser, {maxParticipants: 2});
  }

  test('rejects the fourth open activity of a free member', async () => {
    const {organiser} = await publishThreeActivities();

    await expect(publishActivityAs(organiser)).rejects.toMatchObject(LIMIT_REFUSAL);
  });

  test('counts a full activity', async () => {
    const activity = await publishThreeActivities();
    await addParticipant(activity);

    await expect(publishActivityAs(activity.organiser)).rejects.toMatchObject(LIMIT_REFUSAL);
  });

  test('counts an activity until its endAt', async () => {
    const {organiser} = await publishThreeActivities();
    dependencies.clock.setNow(new Date('2027-03-04T07:09:59.999Z'));

    await expect(publishActivityAs(organiser, NEXT_WEEK)).rejects.toMatchObject(LIMIT_REFUSAL);
  });

  test('ignores an activity from its endAt, before any job has run', async () => {
    const {organiser} = await publishThreeActivities();
    dependencies.clock.setNow(new Date('2027-03-04T07:10:00Z'));

    await publishActivityAs(organiser, NEXT_WEEK);

    expect(await listActivities()).toHaveLength(4);
  });

  test('ignores a cancelled activity', async () => {
    const {organiser, activityId} = await publishThreeActivities();
    await cancelActivity(dependencies, organiser, {activityId});

    await publishActivityAs(organiser);

    expect(await listActivities()).toHaveLength(4);
  });

  test('does not apply to a Premium member', async () => {
    const {organiser} = await publishThreeActivities(PREMIUM);

    await publishActivityAs(organiser);

    expect(await listActivities()).toHaveLength(4);
  });

  test('applies from premiumUntil', async () => {
    const {organiser} = await publishThreeActivities({premiumUntil: TEST_NOW});

    await expect(publishActivityAs(organiser)).rejects.toMatchObject(LIMIT_REFUSAL);
  });

  test('leaves 3 activities after five concurrent calls', async () => {
    const organiser = await storeMember();

    await Promise.allSettled(range(5).map(() => publishActivityAs(organiser)));

    expect(await listActivities()).toHaveLength(3);
  });
});
