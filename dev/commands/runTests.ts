import {mkdir, rm} from 'node:fs/promises';
import {availableParallelism} from 'node:os';

import {PREVIEW_PORT} from '@dev/backend/endpoints';
import {launchBackend} from '@dev/backend/launchBackend';
import {seedDemoData} from '@dev/seed/seedDemoData';

import {servePreviewExport} from './expoServers';
import {assertPortsFree, getChromiumPath} from './prerequisites';
import {runCommand} from './runCommand';
import {JEST_REPORT, readJestCounts, readPlaywrightCounts, RESULTS_DIRECTORY} from './testReports';

// Jest's default leaves a core idle, but its workers often wait for the emulators.
const WORKER_COUNT = Math.min(Math.max(availableParallelism(), 2), 6);

void runCommand(async (supervisor) => {
  getChromiumPath();
  await assertPortsFree({preview: PREVIEW_PORT});
  await rm(RESULTS_DIRECTORY, {recursive: true, force: true});
  await mkdir(RESULTS_DIRECTORY);
  await launchBackend(supervisor, {isInteractive: false});

  const jestExitCode = await supervisor.runProcess({
    command: 'jest',
    args: [`--maxWorkers=${WORKER_COUNT}`, '--json', `--outputFile=${JEST_REPORT}`],
  });

  await Promise.all([seedDemoData(), servePreviewExport(supervisor)]);
  const playwrightExitCode = await supervisor.runProcess({
    command: 'playwright',
    args: ['test', '--project=journeys'],
  });

  const [jest, playwright] = await Promise.all([readJestCounts(), readPlaywrightCounts()]);
  await supervisor.stopAll();
  console.log(
    `\n${jest.passedCount + playwright.passedCount} passed, ${jest.failedCount + playwright.failedCount} failed`,
  );
  return jestExitCode || playwrightExitCode;
});
