import {dependencies, setUpBackend} from '@tests/support/backend';
import {CallableRunner} from '@tests/support/CallableRunner';
import {buildScenario} from '@tests/support/callableScenario';
import {TEST_NOW} from '@tests/support/TestClock';
import {buildValidCalls, CALLABLE_NAMES} from '@tests/support/validCalls';
import fc from 'fast-check';

import {readDatabase} from './readDatabase';

setUpBackend();

const runner = new CallableRunner(dependencies);
const calls = buildValidCalls(buildScenario(TEST_NOW));

/** No field of any callable accepts one of these. */
const invalidValue = fc.oneof(
  fc.constantFrom(NaN, Infinity, -Infinity, 1e300, 'x'.repeat(100_000)),
  fc.object(),
  fc.array(fc.array(fc.jsonValue()), {minLength: 1}),
);

const invalidId = fc.oneof(
  fc.constantFrom('/', '.', '..', '__name__', 'x'.repeat(129), 42, true),
  fc.tuple(fc.string(), fc.string()).map((segments) => segments.join('/')),
);

function createMalformedPayload(payload: object) {
  const replaceField = (field: string, value: fc.Arbitrary<unknown>) =>
    value.map((fieldValue) => ({...payload, [field]: fieldValue}));
  const fields = Object.keys(payload);
  return fc.oneof(
    fc.oneof(fc.constantFrom(null, undefined), fc.double(), fc.string(), fc.array(fc.jsonValue())),
    replaceField('premiumUntil', fc.jsonValue()),
    ...fields.map((field) => replaceField(field, invalidValue)),
    ...fields.filter((field) => field.endsWith('Id')).map((id) => replaceField(id, invalidId)),
  );
}

test.each(CALLABLE_NAMES)('%s refuses malformed input without a write', async (name) => {
  const [caller, payload] = calls[name];

  await fc.assert(
    fc.asyncProperty(createMalformedPayload(payload), async (malformedPayload) => {
      expect(await runner.getOutcome(name, caller, malformedPayload)).toBe('invalid_input');
    }),
    {seed: 2027, numRuns: 100},
  );

  expect(await readDatabase()).toEqual({});
});
