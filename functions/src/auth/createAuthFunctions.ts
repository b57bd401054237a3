import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createAuthFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
