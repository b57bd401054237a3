import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  acceptRequest,
  editActivity,
  loadActivity,
  publishActivity,
  type PublishedActivity,
  sendRequest,
} from '@tests/support/lifecycleFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import fc from 'fast-check';
import {HttpsError} from 'firebase-functions/https';

import {cancelActivity} from '../activities/cancelActivity';
import type {Caller} from '../Dependencies';
import {getParticipationsRef} from '../firestore/references';
import {leaveActivity} from './leaveActivity';
import {refuseParticipation} from './refuseParticipation';
import {removeParticipant} from './removeParticipant';
import {withdrawParticipation} from './withdrawParticipation';

setUpBackend();

const TIMEOUT_MS = 180_000;
const MEMBER_IDS = ['first', 'second', 'third'];

type Action = (activity: PublishedActivity, member: Caller, maximum: number) => Promise<void>;

const ACTIONS = {
  request: (activity, member) => sendRequest(activity, member),
  accept: (activity, member) => acceptRequest(activity, member),
  refuse: ({activityId, organiser}, {uid}) =>
    refuseParticipation(dependencies, organiser, {activityId, userId: uid}),
  withdraw: (activity, member) => withdrawParticipation(dependencies, member, activity),
  leave: (activity, member) => leaveActivity(dependencies, member, activity),
  remove: ({activityId, organiser}, {uid}) =>
    removeParticipant(dependencies, organiser, {activityId, userId: uid}),
  edit: (activity, _member, maxParticipants) => editActivity(activity, {maxParticipants}),
  cancel: (activity) => cancelActivity(dependencies, activity.organiser, activity),
} satisfies Record<string, Action>;

/** Weighted, so that sequences fill the activity before they cancel it. */
const stepArbitrary = fc.record({
  actionName: fc.oneof(
    {weight: 18, arbitrary: fc.constantFrom('request', 'accept')},
    {weight: 14, arbitrary: fc.constantFrom('refuse', 'withdraw', 'leave', 'remove', 'edit')},
    {weight: 1, arbitrary: fc.constant('cancel')},
  ),
  uid: fc.constantFrom(...MEMBER_IDS),
  maximum: fc.integer({min: 2, max: 4}),
});

function ignoreRefusal(error: unknown) {
  expect(error).toBeInstanceOf(HttpsError);
}

async function expectConsistentCount(published: PublishedActivity) {
  const [activity, accepted] = await Promise.all([
    loadActivity(published),
    getParticipationsRef(published.activityId).where('status', '==', 'accepted').get(),
  ]);
  const expectedStatus = accepted.size === activity?.maxParticipants ? 'full' : 'open';

  expect(activity?.acceptedCount).toBe(accepted.size);
  expect(activity?.maxParticipants).toBeGreaterThanOrEqual(accepted.size);
  expect([expectedStatus, 'cancelled']).toContain(activity?.status);
}

test(
  'acceptedCount agrees with the rows, the maximum and the status after any sequence',
  async () => {
    await Promise.all(MEMBER_IDS.map((id) => storeMember({id})));
    const sequenceArbitrary = fc.array(stepArbitrary, {minLength: 30, maxLength: 30});

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (steps) => {
        const activity = await publishActivity({maxParticipants: 2});
        for (const {actionName, uid, maximum} of steps) {
          await ACTIONS[actionName](activity, {uid}, maximum).catch(ignoreRefusal);
          await expectConsistentCount(activity);
        }
      }),
      {seed: 20270301, numRuns: 6, endOnFailure: true},
    );
  },
  TIMEOUT_MS,
);
