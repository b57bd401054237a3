import fc from 'fast-check';

import {getPace} from './pace';

test.each([
  [10, 70, 7, 0],
  [42.2, 253, 6, 0],
  [21.1, 105, 4, 59],
])('%d km in %i min on foot is %i min %i s per km', (distanceKm, durationMin, minutes, seconds) => {
  expect(getPace({distanceKm, durationMin, locomotion: 'foot'})).toEqual({
    unit: 'minPerKm',
    minutes,
    seconds,
  });
});

test('60 km in 150 min on wheels is 24 km/h', () => {
  expect(getPace({distanceKm: 60, durationMin: 150, locomotion: 'wheels'})).toEqual({
    unit: 'kmPerHour',
    speed: 24,
  });
});

test('seconds never reaches 60', () => {
  const effortArbitrary = fc.record({
    distanceKm: fc.integer({min: 1, max: 3000}).map((hectometres) => hectometres / 10),
    durationMin: fc.integer({min: 5, max: 1440}),
  });

  fc.assert(
    fc.property(effortArbitrary, (effort) => {
      expect(getPace({...effort, locomotion: 'foot'})).not.toMatchObject({seconds: 60});
    }),
    {seed: 1, numRuns: 2000},
  );
});
