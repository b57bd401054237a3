import {REGIONS} from './regions';
import {findTerritory} from './territories';

test.each([
  ['Ouessant', 48.46, -5.09, 'Europe/Paris'],
  ['Bray-Dunes', 51.07, 2.52, 'Europe/Paris'],
  ['Bonifacio', 41.39, 9.16, 'Europe/Paris'],
  ['Pointe-à-Pitre', 16.24, -61.53, 'America/Guadeloupe'],
  ['Fort-de-France', 14.6, -61.07, 'America/Martinique'],
  ['Cayenne', 4.94, -52.33, 'America/Cayenne'],
  ['Saint-Denis de La Réunion', -20.88, 55.45, 'Indian/Reunion'],
  ['Mamoudzou', -12.78, 45.23, 'Indian/Mayotte'],
])('finds the time zone of %s', (_name, lat, lon, expectedTimeZone) => {
  expect(findTerritory({lat, lon})?.timeZone).toBe(expectedTimeZone);
});

test.each([
  ['Madrid', 40.42, -3.7],
  ['Port Louis', -20.16, 57.5],
  ['Annecy with swapped coordinates', 6.13, 45.9],
])('returns null for %s', (_name, lat, lon) => {
  expect(findTerritory({lat, lon})).toBeNull();
});

test('covers the centre of every region', () => {
  expect(REGIONS.filter(({centre}) => !findTerritory(centre))).toEqual([]);
});
