import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {acceptAllParticipations} from './acceptAllParticipations';
import {acceptParticipation} from './acceptParticipation';
import {leaveActivity} from './leaveActivity';
import {refuseParticipation} from './refuseParticipation';
import {removeParticipant} from './removeParticipant';
import {requestParticipation} from './requestParticipation';
import {withdrawParticipation} from './withdrawParticipation';

export function createParticipationFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    requestParticipation: factory.createCallable('requestParticipation', requestParticipation),
    withdrawParticipation: factory.createCallable('withdrawParticipation', withdrawParticipation),
    acceptParticipation: factory.createCallable('acceptParticipation', acceptParticipation),
    acceptAllParticipations: factory.createCallable(
      'acceptAllParticipations',
      acceptAllParticipations,
    ),
    refuseParticipation: factory.createCallable('refuseParticipation', refuseParticipation),
    removeParticipant: factory.createCallable('removeParticipant', removeParticipant),
    leaveActivity: factory.createCallable('leaveActivity', leaveActivity),
  };
}
