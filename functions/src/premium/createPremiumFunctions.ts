import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {verifyReceipt} from './verifyReceipt';

export function createPremiumFunctions(factory: FunctionFactory): CloudFunctions {
  return {verifyReceipt: factory.createCallable('verifyReceipt', verifyReceipt)};
}
