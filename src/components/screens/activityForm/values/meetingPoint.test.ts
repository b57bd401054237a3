import {buildPinnedPoint, buildSearchedPoint} from './meetingPoint';

const ANNECY = {lat: 45.9, lon: 6.13, commune: 'Annecy'};
const TYPED_ADDRESS = '12 rue des Lilas, Annecy';

test('labels pasted coordinates with their commune', () => {
  const point = buildSearchedPoint({...ANNECY, label: '45.90000, 6.13000', precision: 'exact'});

  expect(point.meetLabel).toBe('Annecy');
});

test.each([
  ['keeps a typed address after a short move', TYPED_ADDRESS, 45.91, TYPED_ADDRESS],
  ['drops a typed address after a long move', TYPED_ADDRESS, 46.2, 'Argonay'],
  ['replaces a label that only named the commune', 'Annecy', 45.91, 'Argonay'],
])('a pin %s', (_case, label, lat, expectedLabel) => {
  const previous = buildSearchedPoint({...ANNECY, label, precision: 'commune'});

  const point = buildPinnedPoint({lat, lon: ANNECY.lon}, 'Argonay', previous);

  expect(point).toMatchObject({meetLabel: expectedLabel, meetPrecision: 'exact'});
});
