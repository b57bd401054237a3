import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {acceptGroupMember} from './acceptGroupMember';
import {createGroup} from './createGroup';
import {deleteGroup} from './deleteGroup';
import {leaveGroup} from './leaveGroup';
import {refuseGroupMember} from './refuseGroupMember';
import {removeGroupMember} from './removeGroupMember';
import {requestGroupMembership} from './requestGroupMembership';
import {transferGroupAdmin} from './transferGroupAdmin';
import {updateGroup} from './updateGroup';
import {withdrawGroupRequest} from './withdrawGroupRequest';

export function createGroupFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    createGroup: factory.createCallable('createGroup', createGroup),
    updateGroup: factory.createCallable('updateGroup', updateGroup),
    deleteGroup: factory.createCallable('deleteGroup', deleteGroup, {timeoutSeconds: 540}),
    requestGroupMembership: factory.createCallable(
      'requestGroupMembership',
      requestGroupMembership,
    ),
    withdrawGroupRequest: factory.createCallable('withdrawGroupRequest', withdrawGroupRequest),
    leaveGroup: factory.createCallable('leaveGroup', leaveGroup),
    acceptGroupMember: factory.createCallable('acceptGroupMember', acceptGroupMember),
    refuseGroupMember: factory.createCallable('refuseGroupMember', refuseGroupMember),
    removeGroupMember: factory.createCallable('removeGroupMember', removeGroupMember),
    transferGroupAdmin: factory.createCallable('transferGroupAdmin', transferGroupAdmin),
  };
}
