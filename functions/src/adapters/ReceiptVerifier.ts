import type {Receipt, Subscription} from '@sillage/domain/premium/subscription';

export interface VerifiedPurchase extends Pick<Subscription, 'productId' | 'expiresAt' | 'state'> {
  /** The same for every renewal of one purchase. */
  purchaseId: string;
}

export interface ReceiptVerifier {
  /** Resolves to null for a receipt that the store does not know; rejects if the store fails. */
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase | null>;
}
