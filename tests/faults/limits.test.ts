import {getActivitiesRef} from '@functions/firestore/references';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {CallableRunner} from '@tests/support/CallableRunner';
import {storeScenario} from '@tests/support/callableScenario';
import {buildValidCalls} from '@tests/support/validCalls';

// The other limits are tested beside their schema or handler.

setUpBackend();

const runner = new CallableRunner(dependencies);

describe.each([
  ['createGroup', 'name', 60],
  ['createGroup', 'description', 2000],
  ['searchAddresses', 'query', 200],
  ['registerPushToken', 'token', 1024],
] as const)('%s with a %s limited to %i characters', (name, field, maxLength) => {
  test.each([
    [maxLength, 'success'],
    [maxLength + 1, 'invalid_input'],
  ])('answers %i characters with %s', async (length, expectedOutcome) => {
    const [caller, payload] = buildValidCalls(await storeScenario(dependencies))[name];

    const outcome = await runner.getOutcome(name, caller, {
      ...payload,
      [field]: 'a'.repeat(length),
    });

    expect(outcome).toBe(expectedOutcome);
  });
});

test.each([
  [499, 'success'],
  [500, 'activity_full'],
])(
  'acceptParticipation without maxParticipants answers acceptedCount %i with %s',
  async (acceptedCount, expectedOutcome) => {
    const scenario = await storeScenario(dependencies);
    await getActivitiesRef().doc(scenario.activityId).update({acceptedCount});
    const call = buildValidCalls(scenario).acceptParticipation;

    expect(await runner.getOutcome('acceptParticipation', ...call)).toBe(expectedOutcome);
  },
);
