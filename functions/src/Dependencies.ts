import type {Clock} from '@sillage/domain/clock';

import type {Mailer} from './adapters/Mailer';
import type {PushSender} from './adapters/PushSender';
import type {ReceiptVerifier} from './adapters/ReceiptVerifier';
import type {AddressDirectory} from './addresses/AddressDirectory';

/** What an entry point hands in. Firestore and Auth come from the app that it initialises. */
export interface Dependencies {
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
  addressDirectory: AddressDirectory;
  /** HMAC key for sign-in codes and for document ids derived from an address. */
  hashKey: string;
}

export interface Caller {
  uid: string;
}

export interface AnonymousCaller {
  ipAddress: string;
}
