import {PHONE_PORT, PREVIEW_PORT} from '@dev/backend/endpoints';

import {CommandError} from './CommandError';
import {serveSinglePageApp} from './serveSinglePageApp';
import type {Supervisor} from './Supervisor';

const WEB_PROJECT = 'dev/web';
const METRO_READY_PATTERN = /Waiting on/;
const EXPO_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none'};

export const PHONE_URL = `http://localhost:${PHONE_PORT}`;

export function startPreviewServer(supervisor: Supervisor): Promise<void> {
  return supervisor.startServer('The browser preview', METRO_READY_PATTERN, {
    command: 'expo',
    args: ['start', WEB_PROJECT, '--web', `--port=${PREVIEW_PORT}`],
    env: EXPO_ENVIRONMENT,
  });
}

/** Start it after the preview: each Metro start truncates NativeWind's native style cache. */
export function startPhoneServer(supervisor: Supervisor): Promise<void> {
  return supervisor.startServer('The phone’s Metro server', METRO_READY_PATTERN, {
    command: 'expo',
    args: ['start', 'dev/phone', '--dev-client', `--port=${PHONE_PORT}`],
    env: EXPO_ENVIRONMENT,
  });
}

/** Exports the browser preview, then serves the static files at `PREVIEW_URL`. */
export async function servePreviewExport(supervisor: Supervisor): Promise<void> {
  const exitCode = await supervisor.runProcess({
    command: 'expo',
    args: ['export', '--platform=web', '--no-minify'],
    cwd: WEB_PROJECT,
    env: EXPO_ENVIRONMENT,
  });
  if (exitCode !== 0) {
    throw new CommandError(`expo export exited with code ${exitCode}.`);
  }
  const server = await serveSinglePageApp(`${WEB_PROJECT}/dist`, PREVIEW_PORT);
  supervisor.addCleanup(() => server.close());
}
