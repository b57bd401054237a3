import type {ErrorReason} from '@sillage/domain/callables/refusal';

/** A failure that the app detects itself. */
export class ClientError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
