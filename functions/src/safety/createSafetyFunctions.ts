import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {createReport} from './createReport';

export function createSafetyFunctions(factory: FunctionFactory): CloudFunctions {
  return {createReport: factory.createCallable('createReport', createReport)};
}
