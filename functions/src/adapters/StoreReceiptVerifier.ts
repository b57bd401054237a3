import type {Clock} from '@sillage/domain/clock';
import type {Receipt} from '@sillage/domain/premium/subscription';
import {attempt} from 'es-toolkit';
import {z} from 'zod';

import {AppStoreVerifier} from './AppStoreVerifier';
import {GooglePlayVerifier} from './GooglePlayVerifier';
import type {ReceiptVerifier, VerifiedPurchase} from './ReceiptVerifier';

const TIMEOUT_MS = 8000;

/** App Review buys in the sandbox while it runs the production build. */
const APP_STORE_URLS = ['https://api.storekit.apple.com', 'https://api.storekit-sandbox.apple.com'];
const GOOGLE_PLAY_URLS = {
  baseUrl: 'https://androidpublisher.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
};

const settingSchema = z.string().min(1);

const credentialsSchema = z.strictObject({
  apple: z
    .strictObject({
      bundleId: settingSchema,
      issuerId: settingSchema,
      keyId: settingSchema,
      privateKey: settingSchema,
    })
    .optional(),
  google: z
    .strictObject({
      packageName: settingSchema,
      clientEmail: settingSchema,
      privateKey: settingSchema,
    })
    .optional(),
});

/** Routes a receipt to its store. A store without credentials counts as unreachable. */
export class StoreReceiptVerifier implements ReceiptVerifier {
  constructor(private readonly verifiers: Partial<Record<Receipt['store'], ReceiptVerifier>>) {}

  async verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase | null> {
    const verifier = this.verifiers[receipt.store];
    if (!verifier) {
      throw new Error(`STORE_CREDENTIALS has no "${receipt.store}" entry`);
    }
    return verifier.verifyReceipt(receipt);
  }
}

function parseCredentials(credentialsJson: string): z.infer<typeof credentialsSchema> {
  const [syntaxError, credentials] = attempt((): unknown => JSON.parse(credentialsJson));
  // A SyntaxError quotes part of its input, which holds private keys.
  if (syntaxError) {
    throw new Error('STORE_CREDENTIALS is not valid JSON');
  }
  const result = credentialsSchema.safeParse(credentials);
  if (!result.success) {
    throw new Error(`STORE_CREDENTIALS is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function createStoreReceiptVerifier(credentialsJson: string, clock: Clock): ReceiptVerifier {
  const {apple, google} = parseCredentials(credentialsJson);
  const timeoutMs = TIMEOUT_MS;
  return new StoreReceiptVerifier({
    apple: apple && new AppStoreVerifier({...apple, baseUrls: APP_STORE_URLS, timeoutMs}, clock),
    google: google && new GooglePlayVerifier({...google, ...GOOGLE_PLAY_URLS, timeoutMs}, clock),
  });
}
