import type {ErrorReason} from '@sillage/domain/callables/refusal';
import {
  PREMIUM_PRODUCT_ID,
  type Receipt,
  type Subscription,
  subscriptionSchema,
} from '@sillage/domain/premium/subscription';
import {attemptAsync} from 'es-toolkit';
import {doc} from 'firebase/firestore';
import type {Billing} from '@/adapters/billing/Billing';
import type {Observer, Unsubscribe} from '@/types/Observer';
import {ClientError} from '@/utils/errors/ClientError';
import {getErrorReason} from '@/utils/errors/readError';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';
import {watchDocument} from '../FirebaseClient/snapshots';

/** `unverified` means that the store took the payment and the server has not confirmed it. */
export type PurchaseOutcome = 'verified' | 'unverified' | 'cancelled' | 'pending';

/** Sending the same receipt again would get the same answer. */
const FINAL_REFUSALS: ErrorReason[] = ['receipt_already_used', 'receipt_expired'];

export class PremiumService {
  private readonly refusedReceiptKeys = new Set<string>();

  constructor(
    private readonly firebase: FirebaseClient,
    private readonly billing: Billing,
  ) {}

  watchSubscription(userId: string, observer: Observer<Subscription | null>): Unsubscribe {
    const reference = doc(this.firebase.firestore, 'subscriptions', userId);
    return watchDocument(reference, subscriptionSchema, observer);
  }

  async fetchPrice(): Promise<string> {
    const products = await this.billing.getProducts();
    const product = products.find(({productId}) => productId === PREMIUM_PRODUCT_ID);
    if (!product) {
      throw new ClientError('store_unavailable', `The store does not list ${PREMIUM_PRODUCT_ID}`);
    }
    return product.price;
  }

  async purchasePremium(): Promise<PurchaseOutcome> {
    const result = await this.billing.purchase(PREMIUM_PRODUCT_ID);
    if (result.status !== 'purchased') {
      return result.status;
    }
    const [error] = await attemptAsync(() => this.verifyReceipt(result.receipt));
    if (FINAL_REFUSALS.includes(getErrorReason(error))) {
      throw error;
    }
    return error ? 'unverified' : 'verified';
  }

  async restorePurchase(): Promise<'verified' | 'nothingToRestore'> {
    const receipt = await this.billing.restore();
    if (!receipt) {
      return 'nothingToRestore';
    }
    await this.verifyReceipt(receipt);
    return 'verified';
  }

  /** Sends the store's current receipt, if it has one. It never prompts and never rejects. */
  async syncEntitlement(userId: string): Promise<void> {
    const [, receipt] = await attemptAsync(() => this.billing.getCurrentEntitlement());
    const receiptKey = `${userId}:${receipt?.receipt}`;
    if (!receipt || this.refusedReceiptKeys.has(receiptKey)) {
      return;
    }
    const [error] = await attemptAsync(() => this.verifyReceipt(receipt));
    // Refused receipts count towards the rate limit that Restore shares.
    if (FINAL_REFUSALS.includes(getErrorReason(error))) {
      this.refusedReceiptKeys.add(receiptKey);
    }
  }

  private verifyReceipt(receipt: Receipt): Promise<void> {
    return this.firebase.callFunction('verifyReceipt', receipt);
  }
}
