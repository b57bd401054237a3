import {randomUUID} from 'node:crypto';

import {createSandboxReceipt} from '@dev/fakes/sandboxReceipt';
import {
  CALLABLE_INPUT_SCHEMAS,
  type CallableName,
  type CallablePayload,
} from '@sillage/domain/callables/callables';
import type {User} from '@sillage/domain/users/user';
import {addDays} from 'date-fns';

import type {Scenario} from './callableScenario';
import {ANNECY} from './documentFactories';

export const CALLABLE_NAMES = Object.keys(CALLABLE_INPUT_SCHEMAS) as CallableName[];

type ValidCalls = {[Name in CallableName]: [caller: User, payload: CallablePayload<Name>]};

/** For each callable, a call that succeeds once `scenario` is stored. */
export function buildValidCalls(scenario: Scenario): ValidCalls {
  const {activityId, activityPayload, departure, groupId, now, offerId, signIn} = scenario;
  const {organiser, driver, rider, participant, requester, groupRequester, visitor} =
    scenario.users;
  const activityFields = {
    ...activityPayload,
    notes: 'Bring a head torch',
    interests: ['nature'],
    minParticipants: 2,
    maxParticipants: 10,
  };
  const groupFields = {
    name: 'Traileurs du Semnoz',
    kind: 'club',
    areaLabel: 'Annecy',
    description: 'Every Sunday',
    ...ANNECY,
  } as const;
  const offerKey = {activityId, offerId};
  const purchase = {purchaseId: visitor.id, state: 'active', expiresAt: addDays(now, 30)} as const;

  return {
    requestSignInCode: [visitor, {email: signIn.email, locale: 'fr'}],
    verifySignInCode: [visitor, signIn],
    searchAddresses: [visitor, {query: 'saint etienne', referencePoint: ANNECY}],
    findCommune: [visitor, ANNECY],
    createActivity: [organiser, {...activityFields, activityId: randomUUID(), groupId}],
    updateActivity: [organiser, {...activityFields, meetLabel: 'By the fountain', durationMin: 90}],
    cancelActivity: [organiser, {activityId}],
    requestParticipation: [visitor, {activityId, note: 'First trail run'}],
    withdrawParticipation: [requester, {activityId}],
    acceptParticipation: [organiser, {activityId, userId: requester.id}],
    acceptAllParticipations: [organiser, {activityId}],
    refuseParticipation: [organiser, {activityId, userId: requester.id}],
    removeParticipant: [organiser, {activityId, userId: driver.id}],
    leaveActivity: [rider, {activityId}],
    createCarpoolOffer: [participant, {activityId, offerId: randomUUID(), ...departure}],
    updateCarpoolOffer: [driver, {...offerKey, ...departure, fromLabel: 'Town hall'}],
    cancelCarpoolOffer: [driver, offerKey],
    requestCarpoolSeat: [participant, offerKey],
    cancelCarpoolSeat: [rider, offerKey],
    confirmCarpoolSeat: [driver, {...offerKey, userId: rider.id}],
    declineCarpoolSeat: [driver, {...offerKey, userId: rider.id}],
    createGroup: [organiser, {groupId: randomUUID(), ...groupFields}],
    updateGroup: [organiser, {groupId, ...groupFields}],
    deleteGroup: [organiser, {groupId}],
    requestGroupMembership: [visitor, {groupId}],
    withdrawGroupRequest: [groupRequester, {groupId}],
    leaveGroup: [requester, {groupId}],
    acceptGroupMember: [organiser, {groupId, userId: groupRequester.id}],
    refuseGroupMember: [organiser, {groupId, userId: groupRequester.id}],
    removeGroupMember: [organiser, {groupId, userId: requester.id}],
    transferGroupAdmin: [organiser, {groupId, userId: requester.id}],
    registerPushToken: [visitor, {platform: 'android', token: visitor.id}],
    unregisterPushToken: [organiser, {platform: 'ios', token: activityId}],
    verifyReceipt: [visitor, {store: 'apple', receipt: createSandboxReceipt(purchase)}],
    createReport: [
      visitor,
      {
        reportId: randomUUID(),
        target: {type: 'activity', activityId},
        reason: 'spam',
        comment: 'An advertisement',
      },
    ],
    exportAccountData: [organiser, {}],
    deleteAccount: [organiser, {shouldEraseMessages: true}],
  };
}
