import {VALIDATION_CODES} from '@sillage/domain/validation/validationCode';
import {createI18n} from '@/i18n/createI18n';
import {createLabelFormatter} from './createLabelFormatter';

const {formatSport, formatInterest, formatFieldError} = createLabelFormatter(createI18n('fr').t);

test('formatSport translates a listed sport', () => {
  expect(formatSport('mountainBiking')).toBe('VTT');
});

test.each(['Ski-roues', 'common.back', '{{count}} <b>'])(
  'formatSport keeps %s as typed',
  (sport) => {
    expect(formatSport(sport)).toBe(sport);
  },
);

test('formatInterest translates a listed interest', () => {
  expect(formatInterest('heritage')).toBe('Patrimoine');
});

test('formatFieldError writes limits in the number format of the locale', () => {
  expect(formatFieldError({message: 'distance_out_of_range'})).toContain('entre 0,1 et 300');
});

test('formatFieldError interpolates every placeholder of every code', () => {
  expect(VALIDATION_CODES.map(formatFieldError).join('\n')).not.toMatch(/\{\{|NaN|undefined/);
});

test('formatFieldError replaces a message that is not a code', () => {
  expect(formatFieldError({message: 'Expected string'})).toBe('Cette valeur n’est pas valide.');
});

test('formatFieldError returns undefined without an error', () => {
  expect(formatFieldError(undefined)).toBeUndefined();
});
