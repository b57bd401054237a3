import {dependencies, setUpBackend} from '@tests/support/backend';
import {
  addParticipant,
  loadParticipation,
  publishActivity,
  sendRequest,
} from '@tests/support/lifecycleFixtures';
import {storeMember} from '@tests/support/storedFixtures';

import {withdrawParticipation} from './withdrawParticipation';

setUpBackend();

test('sets the status to withdrawn and erases the note', async () => {
  const activity = await publishActivity();
  const member = await storeMember();
  await sendRequest(activity, member, 'In town this week');

  await withdrawParticipation(dependencies, member, activity);

  expect(await loadParticipation(activity, member)).toMatchObject({
    status: 'withdrawn',
    note: null,
  });
});

test('rejects an accepted member with request_not_pending', async () => {
  const activity = await publishActivity();
  const participant = await addParticipant(activity);

  const result = withdrawParticipation(dependencies, participant, activity);

  await expect(result).rejects.toMatchObject({details: {reason: 'request_not_pending'}});
});
