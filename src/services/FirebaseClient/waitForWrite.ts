import {ClientError} from '@/utils/errors/ClientError';

const WRITE_TIMEOUT_MS = 15_000;

/** A direct write stays pending while the connection is down; this rejects instead of waiting. */
export function waitForWrite(write: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ClientError('unreachable', `No acknowledgement in ${WRITE_TIMEOUT_MS} ms`)),
      WRITE_TIMEOUT_MS,
    );
    write.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
