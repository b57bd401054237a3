import {constants} from 'node:os';

import {CommandError} from './CommandError';
import {Supervisor} from './Supervisor';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

/** Runs `command` until it returns an exit code, fails or is interrupted, then stops its servers. */
export async function runCommand(
  command: (supervisor: Supervisor) => Promise<number>,
): Promise<never> {
  const supervisor = new Supervisor();
  const exitCode = await Promise.race([
    waitForStopSignal(),
    supervisor.watchServers(),
    command(supervisor),
  ]).catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    return 1;
  });
  await supervisor.stopAll();
  process.exit(exitCode);
}
