import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {requestSignInCode} from './requestSignInCode';
import {verifySignInCode} from './verifySignInCode';

export function createAuthFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    requestSignInCode: factory.createAnonymousCallable('requestSignInCode', requestSignInCode),
    verifySignInCode: factory.createAnonymousCallable('verifySignInCode', verifySignInCode),
  };
}
