import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createActivityFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
