import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '@sillage/domain/callables/callables';
import {type CallableFunction, type CallableRequest, onCall} from 'firebase-functions/https';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';

import type {AnonymousCaller, Caller, Dependencies} from '../Dependencies';
import {assertAccountActive, getSignedInCaller} from './authenticateCaller';
import {parseCallableInput} from './parseCallableInput';

export type Handler<Name extends CallableName, CallerType = Caller> = (
  dependencies: Dependencies,
  caller: CallerType,
  input: CallableInput<Name>,
) => Promise<CallableResult<Name>>;

/** Idempotent and paged; it reads the time from `dependencies.clock`. */
export type Job = (dependencies: Dependencies) => Promise<void>;

/** Keyed by deployed name. */
export type CloudFunctions = Record<string, object>;

type Callable = CallableFunction<unknown, unknown>;

interface CallableOptions {
  timeoutSeconds?: number;
  /** Replaces the tombstone check. */
  assertAccess?: (caller: Caller) => Promise<void>;
}

/** Google's front end appends the client's address; earlier entries come from the client. */
function getClientIpAddress({rawRequest}: CallableRequest): string {
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? rawRequest.ip ?? 'unknown';
}

/** Turns handlers and jobs into Cloud Functions. */
export class FunctionFactory {
  /** A getter, because secrets are readable only while a function runs. */
  readonly getDependencies: () => Dependencies;

  constructor(getDependencies: () => Dependencies) {
    this.getDependencies = getDependencies;
  }

  createCallable<Name extends CallableName>(
    name: Name,
    handler: Handler<Name>,
    {assertAccess = assertAccountActive, ...httpsOptions}: CallableOptions = {},
  ): Callable {
    return onCall(httpsOptions, async ({auth, data}) => {
      const caller = getSignedInCaller(auth);
      const input = parseCallableInput(name, data);
      await assertAccess(caller);
      return handler(this.getDependencies(), caller, input);
    });
  }

  createAnonymousCallable<Name extends CallableName>(
    name: Name,
    handler: Handler<Name, AnonymousCaller>,
  ): Callable {
    return onCall(async (request) => {
      const input = parseCallableInput(name, request.data);
      return handler(this.getDependencies(), {ipAddress: getClientIpAddress(request)}, input);
    });
  }

  createScheduledJob(schedule: string, job: Job): ScheduleFunction {
    return onSchedule({schedule, timeoutSeconds: 540}, () => job(this.getDependencies()));
  }
}
