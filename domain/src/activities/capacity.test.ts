import {getCapacityStatus, getRemainingCapacity} from './capacity';

describe.each([
  {acceptedCount: 3, maxParticipants: 4, expectedCapacity: 1, expectedStatus: 'open'},
  {acceptedCount: 4, maxParticipants: 4, expectedCapacity: 0, expectedStatus: 'full'},
  {acceptedCount: 499, maxParticipants: null, expectedCapacity: 1, expectedStatus: 'open'},
  {acceptedCount: 500, maxParticipants: null, expectedCapacity: 0, expectedStatus: 'full'},
])(
  'acceptedCount $acceptedCount with maxParticipants $maxParticipants',
  ({expectedCapacity, expectedStatus, ...capacity}) => {
    test(`has a remaining capacity of ${expectedCapacity}`, () => {
      expect(getRemainingCapacity(capacity)).toBe(expectedCapacity);
    });

    test(`is ${expectedStatus}`, () => {
      expect(getCapacityStatus(capacity)).toBe(expectedStatus);
    });
  },
);
