import type {Activity} from '@sillage/domain/activities/activity';
import {
  buildActivity,
  buildActivityDetails,
  buildParticipation,
} from '@tests/support/documentFactories';
import {addDays, addHours, startOfHour} from 'date-fns';
import {getFirestore} from 'firebase-admin/firestore';

import {createMember} from './members';

/** An unlisted activity of its own, tomorrow, in which a new member named Nora is accepted. */
export async function storeJoinedActivity(overrides: Partial<Activity> = {}) {
  const member = await createMember({alias: 'Nora'});
  const startAt = startOfHour(addDays(new Date(), 1));
  const endAt = addHours(startAt, 2);
  const activity = buildActivity({startAt, endAt, isListed: false, acceptedCount: 4, ...overrides});
  const reference = getFirestore().doc(`activities/${activity.id}`);
  await Promise.all([
    reference.set(activity),
    reference.collection('private').doc('details').set(buildActivityDetails()),
    reference
      .collection('participations')
      .doc(member.uid)
      .set(
        buildParticipation({
          activityId: activity.id,
          userId: member.uid,
          status: 'accepted',
          startAt,
          endAt,
        }),
      ),
  ]);
  return {member, activity, reference};
}
