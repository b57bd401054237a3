import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';

export function createChatFunctions(factory: FunctionFactory): CloudFunctions {
  return {};
}
