import {BACKEND_PORTS, HOST} from '@dev/backend/endpoints';
import {launchBackend} from '@dev/backend/launchBackend';

import {runCommand} from './runCommand';

void runCommand(async (supervisor) => {
  await launchBackend(supervisor, {isInteractive: true});
  const {auth, firestore, functions} = BACKEND_PORTS;
  console.log(
    `Backend ready on ${HOST}: Auth ${auth}, Firestore ${firestore}, Functions ${functions}. Ctrl-C stops it.`,
  );
  return supervisor.watchServers();
});
