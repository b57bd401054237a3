import {deliverNotification} from '@functions/notifications/deliverNotification';
import {getNotificationEventsRef} from '@functions/notifications/enqueueNotification';
import {LIMITS} from '@sillage/domain/limits';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {CallableRunner} from '@tests/support/CallableRunner';
import {storeScenario} from '@tests/support/callableScenario';
import {storeAcceptedAudience} from '@tests/support/storedAudiences';
import {storeActivity, storeMember} from '@tests/support/storedFixtures';
import {buildValidCalls, CALLABLE_NAMES} from '@tests/support/validCalls';
import {omitBy, without} from 'es-toolkit';
import {getFirestore} from 'firebase-admin/firestore';

import {readDatabase} from './readDatabase';

// When a function times out after its commit, the member sends the same call again.

setUpBackend();

const runner = new CallableRunner(dependencies);

/** Each receipt sent to the store counts towards the rate limit, repeated or not. */
async function readComparedDocuments() {
  return omitBy(await readDatabase(), (_fields, path) => path.startsWith('rateLimits/receipts:'));
}

test.each(without(CALLABLE_NAMES, 'requestSignInCode'))(
  'repeating %s changes no document',
  async (name) => {
    const call = buildValidCalls(await storeScenario(dependencies))[name];
    await runner.runCallable(name, ...call);
    const expectedDocuments = await readComparedDocuments();

    await runner.getOutcome(name, ...call);

    expect(await readComparedDocuments()).toEqual(expectedDocuments);
  },
);

test('repeating requestSignInCode replaces the code and adds no document', async () => {
  const call = buildValidCalls(await storeScenario(dependencies)).requestSignInCode;
  await runner.runCallable('requestSignInCode', ...call);
  const expectedPaths = Object.keys(await readDatabase());

  await runner.runCallable('requestSignInCode', ...call);

  expect(Object.keys(await readDatabase())).toEqual(expectedPaths);
});

test('cancelling a full activity notifies each participant once, with the call and the trigger repeated', async () => {
  const organiser = await storeMember();
  const {id: activityId} = await storeActivity(organiser, {
    acceptedCount: LIMITS.participantMaxCount,
    status: 'full',
  });
  const userIds = await storeAcceptedAudience(activityId, LIMITS.participantMaxCount - 1);

  await runner.runCallable('cancelActivity', {id: organiser.uid}, {activityId});
  await runner.runCallable('cancelActivity', {id: organiser.uid}, {activityId});
  const {docs: events} = await getNotificationEventsRef().get();
  for (const event of [...events, ...events]) {
    // Restoring the event simulates a trigger that failed just before deleting it.
    await event.ref.set(event.data());
    await deliverNotification(dependencies, event.id);
  }

  const entries = await getFirestore().collectionGroup('notifications').get();
  expect({
    inboxUserIds: entries.docs.map(({ref}) => ref.parent.parent?.id).sort(),
    pushUserIds: dependencies.pushSender.sentPushes.map(({userId}) => userId).sort(),
  }).toEqual({inboxUserIds: userIds, pushUserIds: userIds});
});
