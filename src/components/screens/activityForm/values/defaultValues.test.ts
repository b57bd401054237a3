import {buildActivity, buildUser} from '@tests/support/documentFactories';
import {buildBlankValues, buildTeamTrainingValues, buildTemplateValues} from './defaultValues';

const CONTEXT = {
  profile: buildUser({sports: ['hiking'], level: 'advanced'}),
  now: new Date('2027-01-10T12:00:00Z'),
  locale: 'fr',
  createId: () => 'new-id',
};

test('starts from the sport and level of the profile', () => {
  expect(buildBlankValues(CONTEXT)).toMatchObject({sport: 'hiking', level: 'advanced'});
});

test('never uses the home as the meeting point', () => {
  expect(buildBlankValues(CONTEXT)).toMatchObject({meetLat: null, meetLabel: ''});
});

test('gives a template a new id', () => {
  const values = buildTemplateValues({activity: buildActivity(), details: null}, CONTEXT);

  expect(values.activityId).toBe('new-id');
});

test('writes a copied distance in the locale, without rounding', () => {
  const activity = buildActivity({distanceKm: 42.195});

  expect(buildTemplateValues({activity, details: null}, CONTEXT).distanceKm).toBe('42,195');
});

test.each([
  ['members', 'club'],
  ['public', null],
] as const)('a race with visibility %s gives its training groupId %s', (visibility, groupId) => {
  const activity = buildActivity({type: 'race', groupId: 'club', visibility});

  const values = buildTeamTrainingValues({activity, details: null}, CONTEXT, 'Training');

  expect(values.groupId).toBe(groupId);
});
