import {screen} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {CapacityBadge} from './CapacityBadge';

const OPEN_ACTIVITY = {
  status: 'open',
  acceptedCount: 2,
  maxParticipants: 4,
  endAt: new Date('2100-01-01'),
} as const;

test.each([
  ['2 places left', {}],
  ['1 place left', {acceptedCount: 3}],
  ['Unlimited places', {maxParticipants: null}],
  ['Full', {status: 'full', acceptedCount: 4}],
  ['Cancelled', {status: 'cancelled'}],
  ['Finished', {endAt: new Date('2020-01-01')}],
] as const)('shows "%s" for %j', async (expected, overrides) => {
  await renderBlock(<CapacityBadge activity={{...OPEN_ACTIVITY, ...overrides}} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
