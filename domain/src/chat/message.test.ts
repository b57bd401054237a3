import {getFieldErrors} from '@tests/support/getFieldErrors';

import {hasUnreadMessages, messageBodySchema} from './message';

const EARLIER = new Date('2027-03-01T09:00:00Z');
const LATER = new Date('2027-03-01T09:00:01Z');

test.each(['', '   ', '\u00A0\u202F', '\u200B\n'])('rejects the blank body %j', (body) => {
  expect(getFieldErrors(messageBodySchema, body)).toEqual({'': 'required'});
});

test.each([
  [2000, {}],
  [2001, {'': 'message_too_long'}],
])('a body of %i characters gives the errors %j', (length, expectedErrors) => {
  expect(getFieldErrors(messageBodySchema, 'a'.repeat(length))).toEqual(expectedErrors);
});

test.each([
  [null, null, false],
  [LATER, null, true],
  [LATER, EARLIER, true],
  [LATER, LATER, false],
])('hasUnreadMessages(%j, %j) is %s', (lastMessageAt, lastReadAt, expectedResult) => {
  expect(hasUnreadMessages(lastMessageAt, lastReadAt)).toBe(expectedResult);
});
