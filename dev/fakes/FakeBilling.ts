import {PREMIUM_PRODUCT_ID, type Receipt} from '@sillage/domain/premium/subscription';
import {addMonths} from 'date-fns';
import type {Billing, Product, PurchaseResult} from '@/adapters/billing/Billing';
import {ClientError} from '@/utils/errors/ClientError';
import {createSandboxReceipt} from './sandboxReceipt';

/** The sandbox store. */
export class FakeBilling implements Billing {
  isReachable = true;
  nextPurchaseStatus: PurchaseResult['status'] = 'purchased';
  ownedReceipt: Receipt | null = null;

  async getProducts(): Promise<Product[]> {
    this.assertReachable();
    return [{productId: PREMIUM_PRODUCT_ID, price: '3,99\u00A0€'}];
  }

  async purchase(): Promise<PurchaseResult> {
    this.assertReachable();
    if (this.nextPurchaseStatus !== 'purchased') {
      return {status: this.nextPurchaseStatus};
    }
    const receipt = createSandboxReceipt({
      purchaseId: Math.random().toString(36).slice(2),
      state: 'active',
      expiresAt: addMonths(new Date(), 1),
    });
    this.ownedReceipt = {store: 'apple', receipt};
    return {status: 'purchased', receipt: this.ownedReceipt};
  }

  restore(): Promise<Receipt | null> {
    return this.getCurrentEntitlement();
  }

  async getCurrentEntitlement(): Promise<Receipt | null> {
    this.assertReachable();
    return this.ownedReceipt;
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new ClientError('store_unavailable', 'The sandbox store is set to be unreachable');
    }
  }
}
