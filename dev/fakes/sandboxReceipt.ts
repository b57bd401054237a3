import type {VerifiedPurchase} from '@functions/adapters/ReceiptVerifier';
import {PREMIUM_PRODUCT_ID} from '@sillage/domain/premium/subscription';

type SandboxPurchase = Omit<VerifiedPurchase, 'productId'>;

export function createSandboxReceipt({purchaseId, state, expiresAt}: SandboxPurchase): string {
  return `sandbox.${purchaseId}.${state}.${expiresAt.getTime()}`;
}

export function readSandboxReceipt(receipt: string): VerifiedPurchase | null {
  const [, purchaseId, state, expiresAtMs] =
    /^sandbox\.([\w-]+)\.(\w+)\.(\d{1,13})$/.exec(receipt) ?? [];
  if (!purchaseId || (state !== 'active' && state !== 'grace' && state !== 'expired')) {
    return null;
  }
  return {
    purchaseId,
    state,
    productId: PREMIUM_PRODUCT_ID,
    expiresAt: new Date(Number(expiresAtMs)),
  };
}
