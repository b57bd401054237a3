import {getFieldErrors} from '@tests/support/getFieldErrors';

import {participationRequestSchema} from './participationInput';

test.each([undefined, null, '', ' \u00A0'])('turns the note %j into null', (note) => {
  expect(participationRequestSchema.parse({activityId: 'trail', note}).note).toBeNull();
});

test.each([
  [300, {}],
  [301, {note: 'request_note_too_long'}],
])('a note of %i characters gives the errors %j', (length, expectedErrors) => {
  const input = {activityId: 'trail', note: 'a'.repeat(length)};

  expect(getFieldErrors(participationRequestSchema, input)).toEqual(expectedErrors);
});
