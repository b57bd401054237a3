import {randomUUID} from 'node:crypto';
import type {Activity} from '@sillage/domain/activities/activity';
import {toFieldErrors} from '@sillage/domain/validation/validationCode';
import {buildUser} from '@tests/support/documentFactories';
import {createI18n} from '@/i18n/createI18n';
import {createLabelFormatter} from '@/utils/format/createLabelFormatter';
import type {ActivityFormValues} from './ActivityFormValues';
import {createFormSchema} from './createFormSchema';
import {buildBlankValues} from './defaultValues';

const NOW = new Date('2027-01-10T12:00:00Z');
const PAST_START_AT = '2027-01-10T11:30:00.000Z';

function parseValues(
  overrides: Partial<ActivityFormValues>,
  editedActivity: Pick<Activity, 'startAt' | 'acceptedCount'> | null = null,
) {
  const labels = createLabelFormatter(createI18n('fr').t);
  const schema = createFormSchema({clock: {getNow: () => NOW}, labels, editedActivity});
  const {data, error} = schema.safeParse({
    ...buildBlankValues({profile: buildUser(), now: NOW, locale: 'fr', createId: randomUUID}),
    title: 'Sunrise',
    meetLat: 45.9,
    meetLon: 6.13,
    meetLabel: 'Annecy',
    distanceKm: '21,1 km',
    durationMin: 120,
    ...overrides,
  });
  return {input: data, fieldErrors: error ? toFieldErrors(error) : {}};
}

test('reports field, time and cross-field errors together', () => {
  const {fieldErrors} = parseValues({
    title: ' ',
    startAt: PAST_START_AT,
    minParticipants: 5,
    maxParticipants: 3,
  });

  expect(fieldErrors).toEqual({
    title: 'required',
    startAt: 'start_too_soon',
    minParticipants: 'minimum_above_maximum',
  });
});

test('accepts the unchanged start of an activity in progress', () => {
  const editedActivity = {startAt: new Date(PAST_START_AT), acceptedCount: 1};

  expect(parseValues({startAt: PAST_START_AT}, editedActivity).fieldErrors).toEqual({});
});

test('rejects maxParticipants below acceptedCount', () => {
  const {fieldErrors} = parseValues({maxParticipants: 2}, {startAt: NOW, acceptedCount: 3});

  expect(fieldErrors).toEqual({maxParticipants: 'maximum_below_accepted'});
});

test('ignores the invalid fields of another activity type', () => {
  const {input} = parseValues({
    raceName: 'x'.repeat(200),
    hasTrainingPlan: true,
    trainingPlan: {warmUpMin: 999, sets: [], coolDownMin: null},
  });

  expect(input).toMatchObject({raceName: null, trainingPlan: null});
});

test('maps the typed name of a listed sport to its id', () => {
  expect(parseValues({sport: ' velo '}).input?.sport).toBe('cycling');
});

test('saves typed interests that were not added yet, without duplicates', () => {
  const {input} = parseValues({interests: ['nature'], interestText: 'Nature, patrimoine, Café'});

  expect(input?.interests).toEqual(['nature', 'heritage', 'Café']);
});

test('sends one id per further occurrence', () => {
  const {input} = parseValues({isRepeating: true, occurrenceCount: 12});

  expect(new Set(input?.repeatActivityIds).size).toBe(11);
});
