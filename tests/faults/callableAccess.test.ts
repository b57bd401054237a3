import {dependencies, setUpBackend} from '@tests/support/backend';
import {CallableRunner} from '@tests/support/CallableRunner';
import {buildScenario} from '@tests/support/callableScenario';
import {storeTombstone} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {buildValidCalls, CALLABLE_NAMES} from '@tests/support/validCalls';
import {pickBy, without} from 'es-toolkit';

const SIGNED_IN_NAMES = without(CALLABLE_NAMES, 'requestSignInCode', 'verifySignInCode');

const runner = new CallableRunner(dependencies);
const calls = buildValidCalls(buildScenario(TEST_NOW));

test('the deployed callables are those of CALLABLE_INPUT_SCHEMAS', () => {
  const callables = pickBy(runner.functions, ({__endpoint}) => 'callableTrigger' in __endpoint);

  expect(Object.keys(callables).sort()).toEqual(CALLABLE_NAMES.toSorted());
});

describe.each(SIGNED_IN_NAMES)('%s', (name) => {
  const [caller, payload] = calls[name];

  test('refuses a signed-out caller', async () => {
    expect(await runner.getOutcome(name, null, payload)).toBe('unauthenticated');
  });

  test('refuses a provider other than custom', async () => {
    const passwordCaller = {...caller, provider: 'password'};

    expect(await runner.getOutcome(name, passwordCaller, payload)).toBe('unauthenticated');
  });
});

describe('a disabled account', () => {
  setUpBackend();

  test('is refused by every callable that needs a sign-in', async () => {
    const caller = {id: 'disabled'};
    await storeTombstone(caller.id);

    const outcomes = await Promise.all(
      SIGNED_IN_NAMES.map(async (name) => [
        name,
        await runner.getOutcome(name, caller, calls[name][1]),
      ]),
    );

    expect(outcomes).toEqual(SIGNED_IN_NAMES.map((name) => [name, 'account_disabled']));
  });
});
