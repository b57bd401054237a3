import type {Receipt} from '@sillage/domain/premium/subscription';

export interface Product {
  productId: string;
  /** Formatted by the store, in the member's currency. */
  price: string;
}

export type PurchaseResult =
  {status: 'purchased'; receipt: Receipt} | {status: 'cancelled' | 'pending'};

/** Every method rejects with `ClientError('store_unavailable')` when the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May ask the member to sign in to the store. */
  restore(): Promise<Receipt | null>;
  /** Never prompts. */
  getCurrentEntitlement(): Promise<Receipt | null>;
}
