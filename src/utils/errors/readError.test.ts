import {ClientError} from './ClientError';
import {getErrorReason, getFieldErrors} from './readError';

test.each([
  [{code: 'functions/failed-precondition', details: {reason: 'activity_full'}}, 'activity_full'],
  [{code: 'functions/unavailable', details: {reason: 'mail_unavailable'}}, 'mail_unavailable'],
  [{code: 'functions/deadline-exceeded'}, 'unreachable'],
  [{code: 'permission-denied'}, 'not_allowed'],
  [new ClientError('store_unavailable', 'No store'), 'store_unavailable'],
  [{details: {reason: 'added_by_a_later_server'}}, 'unknown'],
  [null, 'unknown'],
])('reads %j as %s', (error, expectedReason) => {
  expect(getErrorReason(error)).toBe(expectedReason);
});

test('returns the field errors of an input refusal', () => {
  const error = {details: {reason: 'invalid_input', fieldErrors: {title: 'required'}}};

  expect(getFieldErrors(error)).toEqual({title: 'required'});
});
