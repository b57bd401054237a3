import {z} from 'zod';

import {activityInputSchema} from '../activities/activityInput';
import {type AddressResult, addressSearchInputSchema} from '../addresses/address';
import {signInCodeRequestSchema, signInCodeVerificationSchema} from '../auth/signInInput';
import {carpoolOfferInputSchema} from '../carpool/carpool';
import {pointSchema} from '../geo/point';
import {groupInputSchema} from '../groups/group';
import {pushTokenSchema} from '../notifications/pushToken';
import {participationRequestSchema} from '../participations/participationInput';
import {receiptSchema} from '../premium/subscription';
import {reportInputSchema} from '../safety/report';
import {createOptionalSchema, idSchema} from '../validation/fieldSchemas';

export const FUNCTIONS_REGION = 'europe-west9';

const activityIdSchema = z.strictObject({activityId: idSchema});
const participantIdSchema = activityIdSchema.extend({userId: idSchema});
const offerIdSchema = activityIdSchema.extend({offerId: idSchema});
const seatIdSchema = offerIdSchema.extend({userId: idSchema});
const groupIdSchema = z.strictObject({groupId: idSchema});
const groupMemberIdSchema = groupIdSchema.extend({userId: idSchema});

/** The contract between the app and the functions: each callable's name and input. */
export const CALLABLE_INPUT_SCHEMAS = {
  requestSignInCode: signInCodeRequestSchema,
  verifySignInCode: signInCodeVerificationSchema,

  searchAddresses: addressSearchInputSchema,
  findCommune: z.strictObject(pointSchema.shape),

  createActivity: activityInputSchema,
  updateActivity: activityInputSchema,
  cancelActivity: activityIdSchema,

  requestParticipation: participationRequestSchema,
  withdrawParticipation: activityIdSchema,
  acceptParticipation: participantIdSchema,
  acceptAllParticipations: activityIdSchema,
  refuseParticipation: participantIdSchema,
  removeParticipant: participantIdSchema,
  leaveActivity: activityIdSchema,

  createCarpoolOffer: carpoolOfferInputSchema,
  updateCarpoolOffer: carpoolOfferInputSchema,
  cancelCarpoolOffer: offerIdSchema,
  requestCarpoolSeat: offerIdSchema,
  cancelCarpoolSeat: offerIdSchema,
  confirmCarpoolSeat: seatIdSchema,
  declineCarpoolSeat: seatIdSchema,

  createGroup: groupInputSchema,
  updateGroup: groupInputSchema,
  deleteGroup: groupIdSchema,
  requestGroupMembership: groupIdSchema,
  withdrawGroupRequest: groupIdSchema,
  leaveGroup: groupIdSchema,
  acceptGroupMember: groupMemberIdSchema,
  refuseGroupMember: groupMemberIdSchema,
  removeGroupMember: groupMemberIdSchema,
  transferGroupAdmin: groupMemberIdSchema,

  registerPushToken: pushTokenSchema,
  unregisterPushToken: pushTokenSchema,

  verifyReceipt: receiptSchema,
  createReport: reportInputSchema,
  exportAccountData: z.strictObject({}),
  deleteAccount: z.strictObject({shouldEraseMessages: createOptionalSchema(z.boolean())}),
};

interface CallableResults {
  verifySignInCode: {token: string};
  searchAddresses: {results: AddressResult[]};
  /** Null outside the coverage. */
  findCommune: {commune: string | null};
  acceptAllParticipations: {acceptedRequestCount: number};
  /** JSON values only: dates are ISO 8601 strings. */
  exportAccountData: Record<string, unknown>;
}

type InputSchemas = typeof CALLABLE_INPUT_SCHEMAS;

export type CallableName = keyof InputSchemas;
/** What the app sends. */
export type CallablePayload<Name extends CallableName> = z.input<InputSchemas[Name]>;
/** What the handler receives, after parsing. */
export type CallableInput<Name extends CallableName> = z.output<InputSchemas[Name]>;
export type CallableResult<Name extends CallableName> = (CallableResults &
  Record<Exclude<CallableName, keyof CallableResults>, void>)[Name];
