import {random, retry} from 'es-toolkit';
import {GrpcStatus, type Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {runTransaction} from '../firestore/transactions';

/** A failed precondition means that another call has committed, so this bounds concurrent calls. */
const MAX_RETRY_COUNT = 100;
const MAX_RETRY_DELAY_MS = 200;

const preconditionFailureSchema = z.object({code: z.literal(GrpcStatus.FAILED_PRECONDITION)});

function isPreconditionFailure(error: unknown): boolean {
  return preconditionFailureSchema.safeParse(error).success;
}

/**
 * Reruns `update` when a write's precondition fails. Concurrent transactions that lock one document
 * by reading it and then write it deadlock, and each abort costs seconds; a precondition does not.
 */
export function runOptimisticTransaction(
  update: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return retry(() => runTransaction(update), {
    retries: MAX_RETRY_COUNT,
    delay: () => random(MAX_RETRY_DELAY_MS),
    shouldRetry: isPreconditionFailure,
  });
}
