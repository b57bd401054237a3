import type {CallableResult} from '@sillage/domain/callables/callables';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

/** The timeout of both functions, which page through a member's whole history. */
const ACCOUNT_CALL_TIMEOUT_MS = 540_000;

export class AccountService {
  constructor(private readonly firebase: FirebaseClient) {}

  exportData(): Promise<CallableResult<'exportAccountData'>> {
    return this.firebase.callFunction('exportAccountData', {}, ACCOUNT_CALL_TIMEOUT_MS);
  }

  /** Safe to call again after a failure. */
  deleteAccount(shouldEraseMessages: boolean): Promise<void> {
    return this.firebase.callFunction(
      'deleteAccount',
      {shouldEraseMessages},
      ACCOUNT_CALL_TIMEOUT_MS,
    );
  }
}
