import {buildActivity, buildParticipation} from '@tests/support/documentFactories';
import {TEST_NOW} from '@tests/support/TestClock';
import {pickBy} from 'es-toolkit';

import type {Activity} from '../activities/activity';
import type {Participation} from './participation';
import {getViewerActions} from './viewerActions';

const pending = buildParticipation({status: 'pending'});
const accepted = buildParticipation({status: 'accepted'});
const organiser = buildParticipation({status: 'accepted', role: 'organiser'});

function listActions(activity: Activity, participation: Participation | null, now = TEST_NOW) {
  return Object.keys(pickBy(getViewerActions(activity, participation, now), Boolean));
}

test.each([
  ['a visitor', null, ['canRequest', 'canReport']],
  ['a pending member', pending, ['canWithdraw', 'canReport']],
  ['a refused member', buildParticipation({status: 'refused'}), ['canRequest', 'canReport']],
  ['a removed member', buildParticipation({status: 'removed'}), ['canRequest', 'canReport']],
  [
    'an accepted member',
    accepted,
    ['canChat', 'canCarpool', 'canLeave', 'canPrepare', 'canProposeAgain', 'canReport'],
  ],
  [
    'the organiser',
    organiser,
    [
      'canChat',
      'canCarpool',
      'canManageRequests',
      'canEdit',
      'canCancel',
      'canPrepare',
      'canProposeAgain',
    ],
  ],
])('lists the actions of %s on an open activity', (_viewer, participation, expectedActions) => {
  expect(listActions(buildActivity(), participation)).toEqual(expectedActions);
});

test.each([
  ['a pending member', pending, ['canReport']],
  ['an accepted member', accepted, ['canChat', 'canLeave', 'canProposeAgain', 'canReport']],
  ['the organiser', organiser, ['canChat', 'canProposeAgain']],
])('lists the actions of %s on a cancelled activity', (_viewer, participation, expectedActions) => {
  expect(listActions(buildActivity({status: 'cancelled'}), participation)).toEqual(expectedActions);
});

test('closes editing at endAt, before the status is stored as past', () => {
  const activity = buildActivity();

  expect(getViewerActions(activity, organiser, activity.endAt).canEdit).toBe(false);
});

test('lets a race’s team propose a training', () => {
  expect(listActions(buildActivity({type: 'race'}), accepted)).toContain('canProposeTraining');
});

test('closes team trainings when the race starts', () => {
  const race = buildActivity({type: 'race'});

  expect(listActions(race, accepted, race.startAt)).not.toContain('canProposeTraining');
});
