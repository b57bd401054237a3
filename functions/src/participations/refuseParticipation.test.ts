import {dependencies, listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {storeActivity, storeMember, storeParticipation} from '@tests/support/storedFixtures';

import {getParticipationsRef} from '../firestore/references';
import {refuseParticipation} from './refuseParticipation';

setUpBackend();

async function storeRequest(overrides = {}) {
  const [organiser, requester] = await Promise.all([storeMember(), storeMember()]);
  const activity = await storeActivity(organiser);
  await storeParticipation(activity, requester, overrides);
  return {organiser, requester, input: {activityId: activity.id, userId: requester.uid}};
}

test('sets the status to refused and erases the note', async () => {
  const {organiser, input} = await storeRequest({note: 'In town this week'});

  await refuseParticipation(dependencies, organiser, input);

  const snapshot = await getParticipationsRef(input.activityId).doc(input.userId).get();
  expect(snapshot.data()).toMatchObject({status: 'refused', note: null});
});

test('notifies the requester', async () => {
  const {organiser, requester, input} = await storeRequest();

  await refuseParticipation(dependencies, organiser, input);

  expect(await listNotificationEvents()).toMatchObject([
    {audience: {userIds: [requester.uid]}, content: {kind: 'requestRefused'}},
  ]);
});

test('rejects with not_allowed when the caller is not the organiser', async () => {
  const {requester, input} = await storeRequest();

  const result = refuseParticipation(dependencies, requester, input);

  await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
});

test('rejects with request_not_pending when the member is already accepted', async () => {
  const {organiser, input} = await storeRequest({status: 'accepted'});

  const result = refuseParticipation(dependencies, organiser, input);

  await expect(result).rejects.toMatchObject({details: {reason: 'request_not_pending'}});
});
