import {activityInputSchema} from '@sillage/domain/activities/activityInput';
import {buildActivityPayload} from '@tests/support/documentFactories';
import {publishActivity} from './publishActivity';

const SERIES = activityInputSchema.parse(
  buildActivityPayload({
    activityId: 'first',
    repeatActivityIds: ['second'],
    startAt: '2027-03-21T08:00:00.000Z',
  }),
);

function createActivityService() {
  return {createActivity: jest.fn(), updateActivity: jest.fn()};
}

test('a first attempt updates nothing', async () => {
  const activityService = createActivityService();

  await publishActivity(activityService, SERIES, false);

  expect(activityService.updateActivity).not.toHaveBeenCalled();
});

test('a retry updates each occurrence, at the same local time', async () => {
  const activityService = createActivityService();

  await publishActivity(activityService, SERIES, true);

  expect(activityService.updateActivity.mock.calls.flat()).toMatchObject([
    {activityId: 'first', startAt: '2027-03-21T08:00:00.000Z', repeatActivityIds: null},
    {activityId: 'second', startAt: '2027-03-28T07:00:00.000Z', repeatActivityIds: null},
  ]);
});
