import {dependencies, setUpBackend} from '@tests/support/backend';
import {CallableRunner} from '@tests/support/CallableRunner';
import {buildScenario, storeProfiles, storeScenario} from '@tests/support/callableScenario';
import {TEST_NOW} from '@tests/support/TestClock';
import {buildValidCalls, CALLABLE_NAMES} from '@tests/support/validCalls';
import {without} from 'es-toolkit';

import {readDatabase} from './readDatabase';

setUpBackend();

const runner = new CallableRunner(dependencies);
const scenario = buildScenario(TEST_NOW);
const calls = buildValidCalls(scenario);

function listNamesWithField(...fields: string[]) {
  return CALLABLE_NAMES.filter((name) => fields.some((field) => field in calls[name][1]));
}

// Deleting what is already missing succeeds, so that a retry does.
test.each(
  without(
    listNamesWithField('activityId', 'groupId', 'target', 'code'),
    'createGroup',
    'deleteGroup',
  ),
)('%s refuses a missing activity, group or code without a write', async (name) => {
  await storeProfiles(scenario);
  const expectedDatabase = await readDatabase();

  expect(await runner.getOutcome(name, ...calls[name])).not.toBe('success');
  expect(await readDatabase()).toEqual(expectedDatabase);
});

test.each([
  ...listNamesWithField('userId').map((name) => [name, 'userId'] as const),
  ...without(listNamesWithField('offerId'), 'createCarpoolOffer', 'cancelCarpoolSeat').map(
    (name) => [name, 'offerId'] as const,
  ),
])('%s refuses an unknown %s without a write', async (name, field) => {
  const [caller, payload] = buildValidCalls(await storeScenario(dependencies))[name];
  const expectedDatabase = await readDatabase();

  const outcome = await runner.getOutcome(name, caller, {...payload, [field]: 'unknown'});

  expect(outcome).not.toBe('success');
  expect(await readDatabase()).toEqual(expectedDatabase);
});
