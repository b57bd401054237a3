import {createI18n} from '@/i18n/createI18n';
import {formatNearTitle} from './formatNearTitle';

test.each([
  ['fr', 'Lyon', 'Près de Lyon'],
  ['fr', 'Annecy', 'Près d’Annecy'],
  ['fr', 'Évry', 'Près d’Évry'],
  ['fr', 'Yvetot', 'Près d’Yvetot'],
  ['fr', 'Le Havre', 'Près du Havre'],
  ['fr', 'Les Gets', 'Près des Gets'],
  ['fr', 'La Rochelle', 'Près de La Rochelle'],
  ['en', 'Le Havre', 'Near Le Havre'],
] as const)('in %s, %s gives "%s"', (locale, name, expectedTitle) => {
  expect(formatNearTitle(createI18n(locale).t, name)).toBe(expectedTitle);
});
