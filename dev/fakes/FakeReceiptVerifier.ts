import type {ReceiptVerifier, VerifiedPurchase} from '@functions/adapters/ReceiptVerifier';
import type {Receipt} from '@sillage/domain/premium/subscription';

import {readSandboxReceipt} from './sandboxReceipt';

export class FakeReceiptVerifier implements ReceiptVerifier {
  async verifyReceipt({receipt}: Receipt): Promise<VerifiedPurchase | null> {
    return readSandboxReceipt(receipt);
  }
}
