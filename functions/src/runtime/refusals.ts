import type {Refusal, RefusalReason} from '@sillage/domain/callables/refusal';
import type {FieldErrors} from '@sillage/domain/validation/validationCode';
import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  account_disabled: 'permission-denied',
  not_allowed: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  mail_unavailable: 'unavailable',
  store_unavailable: 'unavailable',
};

/** The app translates `reason`; `message` is for logs and must not reveal another member's data. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  const details: Refusal = {reason};
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, details);
}

export function createInputRefusal(fieldErrors: FieldErrors): HttpsError {
  const details: Refusal = {reason: 'invalid_input', fieldErrors};
  return new HttpsError(
    'invalid-argument',
    `Invalid input: ${JSON.stringify(fieldErrors)}`,
    details,
  );
}
