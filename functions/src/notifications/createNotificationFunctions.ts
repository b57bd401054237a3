import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createNotificationFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
