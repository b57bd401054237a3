import {buildActivity, buildParticipation} from '@tests/support/documentFactories';
import {TEST_NOW} from '@tests/support/TestClock';
import {getStatusNotice} from './getStatusNotice';

const {startAt, endAt} = buildActivity();

test.each([
  [null, 'open', 'withdrawn', TEST_NOW],
  [null, 'full', 'accepted', TEST_NOW],
  ['full', 'full', 'withdrawn', TEST_NOW],
  ['pending', 'open', 'pending', TEST_NOW],
  ['pendingFull', 'full', 'pending', TEST_NOW],
  ['refused', 'open', 'refused', TEST_NOW],
  ['removed', 'open', 'removed', TEST_NOW],
  ['cancelled', 'cancelled', 'pending', TEST_NOW],
  ['started', 'open', 'pending', startAt],
  ['inProgress', 'open', 'accepted', startAt],
  ['past', 'open', 'accepted', endAt],
] as const)(
  'gives %s when the activity is %s and the participation %s',
  (expectedNotice, activityStatus, participationStatus, now) => {
    const activity = buildActivity({status: activityStatus});
    const participation = buildParticipation({status: participationStatus});

    expect(getStatusNotice({activity, participation, now})).toBe(expectedNotice);
  },
);
