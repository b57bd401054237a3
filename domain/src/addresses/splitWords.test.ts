import {splitWords} from './splitWords';

test.each([
  ['accents and case', 'Saint-ÉTIENNE', ['saint', 'etienne']],
  ['decomposed accents', 'E\u0301vian', ['evian']],
  ['ligatures', 'Vandœuvre', ['vandoeuvre']],
  ['both apostrophes', "L’Isle-d'Abeau", ['l', 'isle', 'd', 'abeau']],
  ['abbreviations', 'bd St-Michel, av. Foch', ['boulevard', 'saint', 'michel', 'avenue', 'foch']],
  ['"s/" for "sur"', 'Lagny s/Marne', ['lagny', 'sur', 'marne']],
  ['ordinals', '1er 11ème', ['1', '11']],
  ['text without words', ' ?! ', []],
])('normalises %s', (_, text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});
