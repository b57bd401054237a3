import {buildActivityDetails} from '@tests/support/documentFactories';

import {getDestination} from './meetingPoint';

test('gives the coordinates of an exact point', () => {
  const details = buildActivityDetails({meetLat: 45.8992, meetLon: 6.1294});

  expect(getDestination(details)).toBe('45.8992,6.1294');
});

test('gives the typed address when only its commune was found', () => {
  const meetLabel = '12 rue des Lilas, Annecy';

  expect(getDestination(buildActivityDetails({meetLabel, meetPrecision: 'commune'}))).toBe(
    meetLabel,
  );
});
