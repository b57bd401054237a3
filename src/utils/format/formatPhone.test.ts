import {formatPhone} from './formatPhone';

test.each([
  ['+33639981234', '06 39 98 12 34'],
  ['+262692123456', '+262 692 12 34 56'],
  ['', ''],
])('formats "%s" as "%s"', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
