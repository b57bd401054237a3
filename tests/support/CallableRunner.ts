import {createFunctions} from '@functions/createFunctions';
import type {Dependencies} from '@functions/Dependencies';
import type {CloudFunctions} from '@functions/runtime/FunctionFactory';
import type {CallableName} from '@sillage/domain/callables/callables';
import {refusalSchema, type RefusalReason} from '@sillage/domain/callables/refusal';
import type {User} from '@sillage/domain/users/user';
import {type CallableFunction, type CallableRequest, HttpsError} from 'firebase-functions/https';

/** Null is a signed-out caller. */
type TestCaller = (Pick<User, 'id'> & {provider?: string}) | null;

export type Outcome = RefusalReason | 'success';

/** Calls the deployed functions in this process, with their authentication and input parsing. */
export class CallableRunner {
  readonly functions: CloudFunctions;

  constructor(dependencies: Dependencies) {
    this.functions = createFunctions(() => dependencies);
  }

  async runCallable(name: CallableName, caller: TestCaller, data: unknown): Promise<unknown> {
    const auth = caller && {
      uid: caller.id,
      token: {firebase: {sign_in_provider: caller.provider ?? 'custom'}},
    };
    const request: unknown = {data, auth, rawRequest: {get: () => '192.0.2.1'}};
    const callable = this.functions[name] as CallableFunction<unknown, unknown>;
    return callable.run(request as CallableRequest);
  }

  /** Rejects with any error other than a typed refusal, which a client would see as `internal`. */
  async getOutcome(name: CallableName, caller: TestCaller, data: unknown): Promise<Outcome> {
    try {
      await this.runCallable(name, caller, data);
      return 'success';
    } catch (error) {
      if (error instanceof HttpsError) {
        return refusalSchema.parse(error.details).reason;
      }
      throw error;
    }
  }
}
