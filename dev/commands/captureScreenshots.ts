import {PREVIEW_PORT} from '@dev/backend/endpoints';
import {launchBackend} from '@dev/backend/launchBackend';
import {seedDemoData} from '@dev/seed/seedDemoData';

import {servePreviewExport} from './expoServers';
import {assertPortsFree, getChromiumPath} from './prerequisites';
import {runCommand} from './runCommand';

void runCommand(async (supervisor) => {
  getChromiumPath();
  await assertPortsFree({preview: PREVIEW_PORT});
  await launchBackend(supervisor, {isInteractive: false});
  await Promise.all([seedDemoData(), servePreviewExport(supervisor)]);

  const args = process.argv.slice(2);
  const hasProject = args.some((arg) => arg.startsWith('--project'));
  const exitCode = await supervisor.runProcess({
    command: 'playwright',
    args: ['test', ...args, ...(hasProject ? [] : ['--project=*-en', '--project=*-fr'])],
  });
  console.log('The PNG files are in screenshots/.');
  return exitCode;
});
