import {readCodeInput} from './readCodeInput';

test.each([
  ['a typed digit', '48', '4', '48'],
  ['a deleted digit', '48291', '482913', '48291'],
  ['a paste with a space', '482 913', '', '482913'],
  ['a paste with text around it', 'Code\u00A0: 482-913.', '', '482913'],
  ['a paste after a partial code', '48482 913', '48', '482913'],
  ['a paste after a complete code', '111111482913', '111111', '482913'],
  ['a digit typed after a complete code', '1111114', '111111', '4'],
])('reads %s', (_name, text, previousCode, expectedCode) => {
  expect(readCodeInput(text, previousCode)).toBe(expectedCode);
});
