import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {refuseParticipation} from './refuseParticipation';

export function createParticipationFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    refuseParticipation: factory.createCallable('refuseParticipation', refuseParticipation),
  };
}
