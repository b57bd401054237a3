import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createSafetyFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
