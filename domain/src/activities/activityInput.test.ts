import {buildActivityPayload} from '@tests/support/documentFactories';
import {getFieldErrors} from '@tests/support/getFieldErrors';
import {range} from 'es-toolkit';
import fc from 'fast-check';

import {activityInputSchema} from './activityInput';

const TRAINING_SET = {repeatCount: 8, effort: 400, effortUnit: 'm', recoverySec: 90};

function parseFields(fields: object) {
  return activityInputSchema.parse({...buildActivityPayload(), ...fields});
}

function validateFields(fields: object) {
  return getFieldErrors(activityInputSchema, {...buildActivityPayload(), ...fields});
}

test.each([21.1, '21,1', ' 21.1 ', '21,1 km', '21,1\u00A0KM'])(
  'reads the distance %j as 21.1 km',
  (distanceKm) => {
    expect(parseFields({distanceKm}).distanceKm).toBe(21.1);
  },
);

test.each([
  [0.09, 'distance_out_of_range'],
  ['300,1', 'distance_out_of_range'],
  ['', 'required'],
  ['  ', 'required'],
  ['ten', 'number_invalid'],
  ['1,2,3', 'number_invalid'],
  ['10 miles', 'number_invalid'],
])('rejects the distance %j with %s', (distanceKm, expectedCode) => {
  expect(validateFields({distanceKm})).toEqual({distanceKm: expectedCode});
});

test.each([
  ['title', 80, 'title_too_long'],
  ['raceName', 80, 'title_too_long'],
  ['sport', 30, 'sport_too_long'],
  ['meetLabel', 200, 'label_too_long'],
  ['notes', 2000, 'notes_too_long'],
])('limits %s to %i characters', (field, maxLength, expectedCode) => {
  expect(validateFields({[field]: 'a'.repeat(maxLength)})).toEqual({});
  expect(validateFields({[field]: 'a'.repeat(maxLength + 1)})).toEqual({[field]: expectedCode});
});

test.each([
  {distanceKm: 0.1, durationMin: 5},
  {distanceKm: 300, durationMin: 1440},
  {minParticipants: 1, maxParticipants: 2},
  {minParticipants: 500, maxParticipants: 500},
  {interests: range(10).map(String)},
  {repeatActivityIds: range(11).map(String)},
])('accepts the boundary values %j', (fields) => {
  expect(validateFields(fields)).toEqual({});
});

test.each([
  [{title: ' \u00A0\u200B'}, {title: 'required'}],
  [{durationMin: 4}, {durationMin: 'duration_out_of_range'}],
  [{durationMin: 1441}, {durationMin: 'duration_out_of_range'}],
  [{durationMin: 60.5}, {durationMin: 'duration_out_of_range'}],
  [{minParticipants: 0}, {minParticipants: 'minimum_out_of_range'}],
  [{maxParticipants: 1}, {maxParticipants: 'maximum_out_of_range'}],
  [{maxParticipants: 501}, {maxParticipants: 'maximum_out_of_range'}],
  [{minParticipants: 5, maxParticipants: 3}, {minParticipants: 'minimum_above_maximum'}],
  [{type: 'race', raceName: ' '}, {raceName: 'required'}],
  [{interests: range(11).map(String)}, {interests: 'too_many_interests'}],
  [{interests: ['a'.repeat(31)]}, {'interests.0': 'interest_too_long'}],
  [{repeatActivityIds: range(12).map(String)}, {repeatActivityIds: 'too_many_occurrences'}],
  [{startAt: '2027-03-04T06:00:00'}, {startAt: 'required'}],
  [{startAt: '2027-02-30T06:00:00Z'}, {startAt: 'required'}],
  [{activityId: 'activities/other'}, {activityId: 'invalid'}],
  [{acceptedCount: 0}, {'': 'invalid'}],
  [{trainingPlan: {warmUpMin: 0, sets: [], coolDownMin: 0}}, {'trainingPlan.sets': 'required'}],
  [
    {trainingPlan: {warmUpMin: 0, sets: [{...TRAINING_SET, repeatCount: 0}], coolDownMin: 0}},
    {'trainingPlan.sets.0.repeatCount': 'training_value_out_of_range'},
  ],
])('rejects %j with %j', (fields, expectedErrors) => {
  expect(validateFields(fields)).toEqual(expectedErrors);
});

test('reports minimum_above_maximum while another field is invalid', () => {
  expect(validateFields({distanceKm: '', minParticipants: 5, maxParticipants: 3})).toEqual({
    distanceKm: 'required',
    minParticipants: 'minimum_above_maximum',
  });
});

test('turns blank notes into null', () => {
  expect(parseFields({notes: ' \n'}).notes).toBeNull();
});

test('removes duplicate interests', () => {
  expect(parseFields({interests: ['nature', ' nature ']}).interests).toEqual(['nature']);
});

test('returns a result, never an exception, for any JSON value in any field', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(activityInputSchema.shape));

  fc.assert(
    fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
      expect(() => validateFields({[field]: value})).not.toThrow();
    }),
    {seed: 1, numRuns: 1000},
  );
});
