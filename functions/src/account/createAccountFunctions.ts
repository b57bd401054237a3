import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createAccountFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
