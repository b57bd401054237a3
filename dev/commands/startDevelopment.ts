import {parseArgs} from 'node:util';

import {PHONE_PORT, PREVIEW_PORT, PREVIEW_URL} from '@dev/backend/endpoints';
import {launchBackend} from '@dev/backend/launchBackend';
import {seedDemoData} from '@dev/seed/seedDemoData';
import {TEST_LOGINS} from '@dev/seed/testLogins';

import {PHONE_URL, startPhoneServer, startPreviewServer} from './expoServers';
import {assertPortsFree} from './prerequisites';
import {runCommand} from './runCommand';

function printSummary(hasPhoneServer: boolean): void {
  const lines = [
    'Sillage is ready. Ctrl-C stops everything.',
    '',
    `  Browser preview  ${PREVIEW_URL}`,
    ...(hasPhoneServer ? [`  Phone (Metro)    ${PHONE_URL}  see docs/development.md`] : []),
    '',
    'Sign in with any address, or with a test login. The code appears in this terminal.',
    '',
    ...Object.values(TEST_LOGINS).map(
      ({email, description}) => `  ${email.padEnd(22)}${description}`,
    ),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

void runCommand(async (supervisor) => {
  const {values} = parseArgs({options: {'no-phone': {type: 'boolean'}}});
  const hasPhoneServer = !values['no-phone'];
  await assertPortsFree({preview: PREVIEW_PORT, ...(hasPhoneServer && {metro: PHONE_PORT})});

  console.log('Starting the emulators…');
  await launchBackend(supervisor, {isInteractive: true});
  await Promise.all([seedDemoData(), startPreviewServer(supervisor)]);
  if (hasPhoneServer) {
    await startPhoneServer(supervisor);
  }
  printSummary(hasPhoneServer);
  return supervisor.watchServers();
});
