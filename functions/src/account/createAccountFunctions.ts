import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {deleteAccount} from './deleteAccount';
import {exportAccountData} from './exportAccountData';
import {assertNotDisabled} from './tombstones';

/** Both callables page through the member's whole history. */
const TIMEOUT_SECONDS = 540;

export function createAccountFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    exportAccountData: factory.createCallable('exportAccountData', exportAccountData, {
      timeoutSeconds: TIMEOUT_SECONDS,
    }),
    deleteAccount: factory.createCallable('deleteAccount', deleteAccount, {
      timeoutSeconds: TIMEOUT_SECONDS,
      assertAccess: assertNotDisabled,
    }),
  };
}
