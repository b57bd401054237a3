import {buildActivity, buildParticipation} from '@tests/support/documentFactories';
import {TEST_NOW} from '@tests/support/TestClock';

import {getAdmissionRefusal, getRequestRefusal} from './participationRules';

test.each([
  [{}, null],
  [{status: 'cancelled'}, 'activity_cancelled'],
  [{startAt: TEST_NOW}, 'activity_started'],
  [{acceptedCount: 2, maxParticipants: 2}, 'activity_full'],
] as const)('getAdmissionRefusal for the activity %j is %s', (overrides, expectedReason) => {
  expect(getAdmissionRefusal(buildActivity(overrides), TEST_NOW)).toBe(expectedReason);
});

test.each([
  [{role: 'organiser', status: 'accepted'}, 'own_activity'],
  [{status: 'pending'}, 'already_requested'],
  [{status: 'accepted'}, 'already_requested'],
  [{status: 'refused'}, null],
  [{status: 'withdrawn'}, null],
  [{status: 'left'}, null],
  [{status: 'removed'}, null],
] as const)('getRequestRefusal for the participation %j is %s', (overrides, expectedReason) => {
  const participation = buildParticipation(overrides);

  expect(getRequestRefusal(buildActivity(), participation, TEST_NOW)).toBe(expectedReason);
});
