import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createGroupFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
