import {createHmac} from 'node:crypto';

/** Keyed, because addresses and 6-digit codes are few enough to enumerate against a bare hash. */
export function computeKeyedHash(hashKey: string, value: string): string {
  return createHmac('sha256', hashKey).update(value).digest('hex');
}
