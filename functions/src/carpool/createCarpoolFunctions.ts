import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createCarpoolFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
