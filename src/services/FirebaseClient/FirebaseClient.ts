import {
  type CallableName,
  type CallablePayload,
  type CallableResult,
  FUNCTIONS_REGION,
} from '@sillage/domain/callables/callables';
import type {FirebaseApp} from 'firebase/app';
import {type Auth, initializeAuth, type Persistence} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import {type Functions, getFunctions, httpsCallable} from 'firebase/functions';

const CALL_TIMEOUT_MS = 20_000;

export class FirebaseClient {
  readonly auth: Auth;
  readonly firestore: Firestore;
  readonly functions: Functions;
  private isNetworkEnabled = true;

  constructor(app: FirebaseApp, persistence: Persistence) {
    this.auth = initializeAuth(app, {persistence});
    this.firestore = initializeFirestore(app, {
      // Drops private documents from memory as soon as their listener stops.
      localCache: memoryLocalCache({garbageCollector: memoryEagerGarbageCollector()}),
    });
    this.functions = getFunctions(app, FUNCTIONS_REGION);
  }

  /** The state lives here, with the Firestore instance: on Android, both outlast the React root. */
  setNetworkEnabled(isEnabled: boolean): void {
    if (isEnabled !== this.isNetworkEnabled) {
      this.isNetworkEnabled = isEnabled;
      void (isEnabled ? enableNetwork(this.firestore) : disableNetwork(this.firestore));
    }
  }

  async callFunction<Name extends CallableName>(
    name: Name,
    payload: CallablePayload<Name>,
    timeoutMs = CALL_TIMEOUT_MS,
  ): Promise<CallableResult<Name>> {
    const callable = httpsCallable<unknown, CallableResult<Name>>(this.functions, name, {
      timeout: timeoutMs,
    });
    const {data} = await callable(payload);
    return data;
  }
}
