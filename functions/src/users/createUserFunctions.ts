import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createUserFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
