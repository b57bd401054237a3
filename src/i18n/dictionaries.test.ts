import {flattenObject, isString, mapValues} from 'es-toolkit';
import {en} from './en';
import {fr} from './fr';

function getMessages(dictionary: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(flattenObject(dictionary)).filter(([, value]) => isString(value)),
  );
}

const english = getMessages(en);
const french = getMessages(fr);

function getPlaceholders(message: string): string[] {
  return [...new Set(message.match(/(?<=\{\{)\w+/g))].sort();
}

function findKeys(dictionary: Record<string, string>, pattern: RegExp): string[] {
  return Object.entries(dictionary)
    .filter(([, message]) => pattern.test(message))
    .map(([key]) => key);
}

test('French and English have the same keys', () => {
  expect(Object.keys(french).sort()).toEqual(Object.keys(english).sort());
});

test('French and English have the same placeholders', () => {
  expect(mapValues(french, getPlaceholders)).toEqual(mapValues(english, getPlaceholders));
});

test.each([
  ['English', english],
  ['French', french],
])('%s uses typographic apostrophes', (_language, dictionary) => {
  expect(findKeys(dictionary, /'/)).toEqual([]);
});

test('French has no breaking space before two-part punctuation or inside guillemets', () => {
  expect(findKeys(french, / [:;!?»]|« /)).toEqual([]);
});
