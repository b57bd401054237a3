import {assertInstalled, assertPortsFree} from '@dev/commands/prerequisites';
import type {Supervisor} from '@dev/commands/Supervisor';
import {context} from 'esbuild';

import {getFunctionsBuildOptions} from '../../scripts/functionsBuildOptions';
import {checkFunctionsHealth, runScheduledJobs} from './backendClient';
import {BACKEND_PORTS, PROJECT_ID} from './endpoints';
import {MailInbox} from './MailInbox';

const JOB_INTERVAL_MS = 60_000;

interface BackendOptions {
  /** Prints sign-in codes, rebuilds the functions on change and runs the jobs every minute. */
  isInteractive: boolean;
}

function printSignInCode(email: string, code: string): void {
  console.log(`\n  Sign-in code for ${email}: ${code}\n`);
}

async function bundleFunctions(supervisor: Supervisor, shouldWatch: boolean): Promise<void> {
  const bundler = await context(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  supervisor.addCleanup(() => bundler.dispose());
  await bundler.rebuild();
  if (shouldWatch) {
    await bundler.watch();
  }
}

function startEmulators(supervisor: Supervisor): Promise<void> {
  return supervisor.startServer('The Firebase CLI', /All emulators ready/, {
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
      '--log-verbosity=QUIET',
      // Runs every function in one process, instead of one process for each concurrent call.
      `--inspect-functions=${BACKEND_PORTS.inspector}`,
    ],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./disableKeepAlive.js'))}`,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Skips the CLI's registry look-up of the latest firebase-functions version.
      npm_config_offline: 'true',
    },
  });
}

function startJobTimer(supervisor: Supervisor): void {
  const timer = setInterval(() => runScheduledJobs().catch(console.error), JOB_INTERVAL_MS);
  supervisor.addCleanup(() => clearInterval(timer));
}

/** Starts the SMTP inbox and the Auth, Firestore and Functions emulators, with no data. */
export async function launchBackend(
  supervisor: Supervisor,
  {isInteractive}: BackendOptions,
): Promise<void> {
  assertInstalled('java', 'Install a Java runtime: the Firestore emulator needs one.');
  assertInstalled('firebase', 'Install the Firebase CLI: npm install --global firebase-tools');
  await assertPortsFree(BACKEND_PORTS);

  const inbox = new MailInbox(isInteractive ? printSignInCode : undefined);
  supervisor.addCleanup(() => inbox.stop());
  await Promise.all([inbox.start(), bundleFunctions(supervisor, isInteractive)]);
  await startEmulators(supervisor);
  await checkFunctionsHealth();
  if (isInteractive) {
    startJobTimer(supervisor);
  }
}
