import {BundledAddressDirectory} from '@functions/addresses/BundledAddressDirectory';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {CallableRunner} from '@tests/support/CallableRunner';
import {storeScenario} from '@tests/support/callableScenario';
import {buildValidCalls} from '@tests/support/validCalls';
import fc from 'fast-check';

// Values of the right type that may pass the schema, and so reach Firestore or the address data.

setUpBackend();

const runner = new CallableRunner(dependencies);
const addressDirectory = new BundledAddressDirectory('functions/data');

const TEXTS = {
  'half of an emoji': 'Trail \uD83C',
  'letters outside the Basic Multilingual Plane': '𝐓𝐫𝐚𝐢𝐥 𠮷𠮷',
  'control characters': 'a\u0000b\u202Ec',
  'a property name': '__proto__',
};

describe.each([
  ['createActivity', ['title', 'sport', 'meetLabel', 'notes']],
  ['updateActivity', ['title', 'sport', 'meetLabel', 'notes']],
  ['requestParticipation', ['note']],
  ['createCarpoolOffer', ['fromLabel']],
  ['createGroup', ['name', 'areaLabel', 'description']],
  ['updateGroup', ['name', 'areaLabel', 'description']],
  ['createReport', ['comment']],
] as const)('%s', (name, fields) => {
  test.each(Object.entries(TEXTS))('accepts text with %s', async (_description, text) => {
    const [caller, payload] = buildValidCalls(await storeScenario(dependencies))[name];
    const textFields = Object.fromEntries(fields.map((field) => [field, text]));

    expect(await runner.getOutcome(name, caller, {...payload, ...textFields})).toBe('success');
  });
});

describe.each([
  ['createActivity', 'startAt'],
  ['updateActivity', 'startAt'],
  ['createCarpoolOffer', 'departAt'],
  ['updateCarpoolOffer', 'departAt'],
] as const)('%s', (name, field) => {
  test.each(['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999-23:59'])(
    `refuses ${field} %s`,
    async (date) => {
      const [caller, payload] = buildValidCalls(await storeScenario(dependencies))[name];

      const outcome = await runner.getOutcome(name, caller, {...payload, [field]: date});

      expect(outcome).toBe('invalid_input');
    },
  );
});

describe('with the bundled address data', () => {
  const caller = {id: 'member'};
  const point = fc.record({
    lat: fc.double({min: -90, max: 90, noNaN: true}),
    lon: fc.double({min: -180, max: 180, noNaN: true}),
  });
  const word = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string(),
    fc.constantFrom('constructor', '12', '75011', 'rue', 'saint', 'paris', '999.9, 999.9'),
  );

  beforeEach(() => {
    dependencies.addressDirectory = addressDirectory;
  });

  test('searchAddresses answers any query', () =>
    fc.assert(
      fc.asyncProperty(fc.array(word, {maxLength: 6}), point, async (words, referencePoint) => {
        const payload = {query: `a ${words.join(' ')}`, referencePoint};

        expect(await runner.getOutcome('searchAddresses', caller, payload)).toBe('success');
      }),
      {seed: 2027, numRuns: 60},
    ));

  test('findCommune answers any point', () =>
    fc.assert(
      fc.asyncProperty(point, async (payload) => {
        expect(await runner.getOutcome('findCommune', caller, payload)).toBe('success');
      }),
      {seed: 2027, numRuns: 30},
    ));
});
