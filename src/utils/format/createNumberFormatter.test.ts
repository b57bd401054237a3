import {createI18n} from '@/i18n/createI18n';
import {createNumberFormatter} from './createNumberFormatter';

const english = createNumberFormatter(createI18n('en').t, 'en');
const french = createNumberFormatter(createI18n('fr').t, 'fr');

test('formatDistance uses the decimal separator of the locale', () => {
  expect(french.formatDistance(21.1)).toBe('21,1\u00A0km');
});

test.each([
  [0.02, 'under 1\u00A0km away'],
  [2.43, '2.4\u00A0km away'],
  [38.4, '38\u00A0km away'],
])('formatDistanceAway formats %d km as %s', (distanceKm, expected) => {
  expect(english.formatDistanceAway(distanceKm)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [70, '70 min'],
  [125, '2 h 05 min'],
  [1440, '24 h'],
])('formatDuration formats %d minutes as %s', (durationMin, expected) => {
  expect(english.formatDuration(durationMin)).toBe(expected.replaceAll(' ', '\u00A0'));
});

test.each([
  [{distanceKm: 10, durationMin: 70, locomotion: 'foot'}, '7:00\u00A0min/km'],
  [{distanceKm: 42.2, durationMin: 253, locomotion: 'foot'}, '6:00\u00A0min/km'],
  [{distanceKm: 43, durationMin: 120, locomotion: 'wheels'}, '21.5\u00A0km/h'],
] as const)('formatPace formats %j as %s', (effort, expected) => {
  expect(english.formatPace(effort)).toBe(expected);
});
