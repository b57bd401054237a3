import type {Clock} from '@sillage/domain/clock';
import {PREMIUM_PRODUCT_ID, type Receipt} from '@sillage/domain/premium/subscription';
import {addMinutes} from 'date-fns';
import {maxBy} from 'es-toolkit';
import {decodeJwt, importPKCS8, SignJWT} from 'jose';
import {z} from 'zod';

import type {ReceiptVerifier, VerifiedPurchase} from './ReceiptVerifier';
import {assertSuccess, requestStore, type StoreResponse} from './requestStore';

export interface AppStoreSettings {
  /** Tried in order until one knows the transaction. */
  baseUrls: string[];
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, as PKCS #8 PEM. */
  privateKey: string;
  timeoutMs: number;
}

const OPERATION_NAME = 'Get All Subscription Statuses';
const STATUS = {active: 1, gracePeriod: 4};
const TOKEN_LIFETIME_MINUTES = 5;
/** InvalidTransactionIdError, OriginalTransactionIdNotFoundError, TransactionIdNotFoundError. */
const UNKNOWN_TRANSACTION_CODES = [4000006, 4040005, 4040010];

/** Signatures are not checked: the JWS comes from Apple over TLS, never from the device. */
const jwsPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({bundleId: z.string(), productId: z.string(), expiresDate: z.number()}),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({gracePeriodExpiresDate: z.number().optional()}),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({lastTransactions: z.array(lastTransactionSchema)})),
});

function toPurchase(transaction: z.infer<typeof lastTransactionSchema>): VerifiedPurchase {
  const {productId, expiresDate} = transaction.signedTransactionInfo;
  const purchase = {purchaseId: transaction.originalTransactionId, productId};
  if (transaction.status === STATUS.gracePeriod) {
    const {gracePeriodExpiresDate = expiresDate} = transaction.signedRenewalInfo;
    return {...purchase, state: 'grace', expiresAt: new Date(gracePeriodExpiresDate)};
  }
  const state = transaction.status === STATUS.active ? 'active' : 'expired';
  return {...purchase, state, expiresAt: new Date(expiresDate)};
}

function isUnknownTransaction({status, text}: StoreResponse): boolean {
  if (status !== 400 && status !== 404) {
    return false;
  }
  const {errorCode} = z.object({errorCode: z.number()}).parse(JSON.parse(text));
  return UNKNOWN_TRANSACTION_CODES.includes(errorCode);
}

/** Calls Get All Subscription Statuses of the App Store Server API. */
export class AppStoreVerifier implements ReceiptVerifier {
  constructor(
    private readonly settings: AppStoreSettings,
    private readonly clock: Clock,
  ) {}

  async verifyReceipt({receipt}: Receipt): Promise<VerifiedPurchase | null> {
    const headers = {authorization: `Bearer ${await this.createToken()}`};
    let unauthorisedResponse: StoreResponse | undefined;
    for (const baseUrl of this.settings.baseUrls) {
      const url = `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(receipt)}`;
      const response = await requestStore(url, {headers}, this.settings.timeoutMs);
      // Production answers 401 until the app's first release, and so during its first review.
      if (response.status === 401) {
        unauthorisedResponse = response;
      } else if (!isUnknownTransaction(response)) {
        assertSuccess(response, OPERATION_NAME);
        return this.findPremiumPurchase(response);
      }
    }
    // The transaction may exist in the environment that rejected the token.
    if (unauthorisedResponse) {
      assertSuccess(unauthorisedResponse, OPERATION_NAME);
    }
    return null;
  }

  private findPremiumPurchase({text}: StoreResponse): VerifiedPurchase | null {
    const purchases = statusResponseSchema
      .parse(JSON.parse(text))
      .data.flatMap(({lastTransactions}) => lastTransactions)
      .filter(
        ({signedTransactionInfo: {bundleId, productId}}) =>
          bundleId === this.settings.bundleId && productId === PREMIUM_PRODUCT_ID,
      )
      .map(toPurchase);
    const latestPurchase = maxBy(purchases, ({state, expiresAt}) =>
      state === 'expired' ? 0 : expiresAt.getTime(),
    );
    return latestPurchase ?? null;
  }

  private async createToken(): Promise<string> {
    const {bundleId, issuerId, keyId, privateKey} = this.settings;
    const now = this.clock.getNow();
    return new SignJWT({bid: bundleId})
      .setProtectedHeader({alg: 'ES256', kid: keyId, typ: 'JWT'})
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, TOKEN_LIFETIME_MINUTES))
      .sign(await importPKCS8(privateKey, 'ES256'));
  }
}
