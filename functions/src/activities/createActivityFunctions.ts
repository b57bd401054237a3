import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {cancelActivity} from './cancelActivity';
import {createActivity} from './createActivity';
import {updateActivity} from './updateActivity';

export function createActivityFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    createActivity: factory.createCallable('createActivity', createActivity),
    updateActivity: factory.createCallable('updateActivity', updateActivity),
    cancelActivity: factory.createCallable('cancelActivity', cancelActivity),
  };
}
