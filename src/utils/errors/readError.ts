import {type ErrorReason, refusalSchema} from '@sillage/domain/callables/refusal';
import type {FieldErrors} from '@sillage/domain/validation/validationCode';
import {z} from 'zod';
import {ClientError} from './ClientError';

const refusalErrorSchema = z.object({details: refusalSchema});
const firebaseErrorSchema = z.object({code: z.string()});

const REASONS_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  'permission-denied': 'not_allowed',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'auth/user-disabled': 'account_disabled',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  // The Functions SDK reports a failed connection with this code.
  'functions/internal': 'unreachable',
};

export function getErrorReason(error: unknown): ErrorReason {
  if (error instanceof ClientError) {
    return error.reason;
  }
  const refusal = refusalErrorSchema.safeParse(error).data?.details;
  const code = firebaseErrorSchema.safeParse(error).data?.code;
  return refusal?.reason ?? REASONS_BY_FIREBASE_CODE[code ?? ''] ?? 'unknown';
}

export function getFieldErrors(error: unknown): FieldErrors {
  return refusalErrorSchema.safeParse(error).data?.details.fieldErrors ?? {};
}
