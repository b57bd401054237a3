import {dependencies, setUpBackend} from '@tests/support/backend';
import {addParticipant, addRequester, publishActivity} from '@tests/support/lifecycleFixtures';
import {storeMember} from '@tests/support/storedFixtures';

import {acceptParticipation} from './acceptParticipation';
import {refuseParticipation} from './refuseParticipation';
import {removeParticipant} from './removeParticipant';

setUpBackend();

test.each([
  ['acceptParticipation', acceptParticipation],
  ['refuseParticipation', refuseParticipation],
  ['removeParticipant', removeParticipant],
])('%s gives a visitor the same refusal for every userId', async (_name, handler) => {
  const activity = await publishActivity();
  const {activityId, organiser} = activity;
  const visitor = await storeMember();
  const targets = [
    organiser,
    await addParticipant(activity),
    await addRequester(activity),
    await storeMember(),
    {uid: 'unknown'},
  ];

  const refusals = await Promise.all(
    targets.map(({uid}) =>
      handler(dependencies, visitor, {activityId, userId: uid}).catch((error) => error.toJSON()),
    ),
  );

  expect(refusals[0]).toMatchObject({details: {reason: 'not_allowed'}});
  expect(refusals).toEqual(targets.map(() => refusals[0]));
});
