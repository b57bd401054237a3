import {ClientError} from '@/utils/errors/ClientError';
import type {Billing} from './Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new ClientError('store_unavailable', 'The app has no store binding'));
}

/** The app takes no billing library, so it reports the store as unreachable. */
export const unboundBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getCurrentEntitlement: rejectAsUnavailable,
};
