import {formatInitials} from './formatInitials';

test.each([
  ['Camille', 'CA'],
  ['jean-luc', 'JL'],
  ['E\u0301lise', 'ÉL'],
  ['🏃 Nora', 'NO'],
  ['🏃🏃', ''],
])('formats %s as "%s"', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});
