import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createPremiumFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
