import type {Clock} from '@sillage/domain/clock';
import {PREMIUM_PRODUCT_ID, type Receipt} from '@sillage/domain/premium/subscription';
import {addMinutes, addSeconds} from 'date-fns';
import {importPKCS8, SignJWT} from 'jose';
import {z} from 'zod';

import type {ReceiptVerifier, VerifiedPurchase} from './ReceiptVerifier';
import {assertSuccess, requestStore, type StoreResponse} from './requestStore';

export interface GooglePlaySettings {
  baseUrl: string;
  tokenUrl: string;
  packageName: string;
  /** The service account's address and its key, as PKCS #8 PEM. */
  clientEmail: string;
  privateKey: string;
  timeoutMs: number;
}

const ASSERTION_LIFETIME_MINUTES = 5;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
/** A malformed token, another package's token, or one that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription runs until `expiryTime`. Any state not listed grants nothing. */
const STATES: Record<string, VerifiedPurchase['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
};

const tokenResponseSchema = z.object({access_token: z.string(), expires_in: z.number()});

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  canceledStateContext: z.object({replacementCancellation: z.object({}).optional()}).optional(),
  /** `expiryTime` is missing while the first payment is pending. */
  lineItems: z.array(z.object({productId: z.string(), expiryTime: z.iso.datetime().optional()})),
});

/** A replaced purchase grants nothing: its remaining time moves to the new purchase token. */
function getState({
  subscriptionState,
  canceledStateContext,
}: z.infer<typeof subscriptionPurchaseSchema>): VerifiedPurchase['state'] {
  return canceledStateContext?.replacementCancellation
    ? 'expired'
    : (STATES[subscriptionState] ?? 'expired');
}

/** Calls purchases.subscriptionsv2.get of the Google Play Developer API. */
export class GooglePlayVerifier implements ReceiptVerifier {
  private accessToken: {value: string; expiresAt: Date} | null = null;

  constructor(
    private readonly settings: GooglePlaySettings,
    private readonly clock: Clock,
  ) {}

  async verifyReceipt({receipt}: Receipt): Promise<VerifiedPurchase | null> {
    const purchaseToken = encodeURIComponent(receipt);
    const response = await this.requestPurchases('GET', `subscriptionsv2/tokens/${purchaseToken}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
      return null;
    }
    assertSuccess(response, 'purchases.subscriptionsv2.get');

    const purchase = subscriptionPurchaseSchema.parse(JSON.parse(response.text));
    const lineItem = purchase.lineItems.find(({productId}) => productId === PREMIUM_PRODUCT_ID);
    if (!lineItem?.expiryTime) {
      return null;
    }
    const state = getState(purchase);
    if (state !== 'expired' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await this.acknowledgePurchase(purchaseToken);
    }
    return {
      purchaseId: receipt,
      productId: lineItem.productId,
      state,
      expiresAt: new Date(lineItem.expiryTime),
    };
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  private async acknowledgePurchase(purchaseToken: string): Promise<void> {
    const path = `subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`;
    const response = await this.requestPurchases('POST', path, '{}');
    assertSuccess(response, 'purchases.subscriptions.acknowledge');
  }

  private async requestPurchases(
    method: string,
    path: string,
    body?: string,
  ): Promise<StoreResponse> {
    const {baseUrl, packageName, timeoutMs} = this.settings;
    const url = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
    const headers = {
      authorization: `Bearer ${await this.getAccessToken()}`,
      'content-type': 'application/json',
    };
    return requestStore(url, {method, headers, body}, timeoutMs);
  }

  private async getAccessToken(): Promise<string> {
    const now = this.clock.getNow();
    if (this.accessToken && this.accessToken.expiresAt > now) {
      return this.accessToken.value;
    }
    const {tokenUrl, timeoutMs} = this.settings;
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await this.createAssertion(now),
    });
    const response = await requestStore(tokenUrl, {method: 'POST', body}, timeoutMs);
    assertSuccess(response, 'The OAuth token endpoint');

    const token = tokenResponseSchema.parse(JSON.parse(response.text));
    const expiresAt = addSeconds(now, token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS);
    this.accessToken = {value: token.access_token, expiresAt};
    return token.access_token;
  }

  private async createAssertion(now: Date): Promise<string> {
    const {clientEmail, privateKey, tokenUrl} = this.settings;
    return new SignJWT({scope: 'https://www.googleapis.com/auth/androidpublisher'})
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, ASSERTION_LIFETIME_MINUTES))
      .sign(await importPKCS8(privateKey, 'RS256'));
  }
}
