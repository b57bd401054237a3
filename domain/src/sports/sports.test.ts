import {getLocomotion} from './sports';

test.each([
  ['trail', 'wheels', 'foot'],
  ['cycling', 'foot', 'wheels'],
  ['mountainBiking', null, 'wheels'],
  ['rollerSkating', null, 'wheels'],
  ['Longboard', 'wheels', 'wheels'],
  ['Snowshoeing', null, 'foot'],
] as const)('%s with chosenLocomotion %s is on %s', (sport, chosenLocomotion, expectedResult) => {
  expect(getLocomotion(sport, chosenLocomotion)).toBe(expectedResult);
});
