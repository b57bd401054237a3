import {fileReport, organiseActivity, signUp} from '@tests/support/accountFixtures';
import {dependencies, listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {findPathsContaining} from '@tests/support/databaseScan';
import {storeMember} from '@tests/support/storedFixtures';

import {getTombstonesRef} from '../account/tombstones';
import {getReportsRef} from './reports';
import {runModerationCommand} from './runModerationCommand';

setUpBackend();

const EMAIL = 'camille@example.org';

function runCommand(...commandArguments: string[]) {
  return runModerationCommand(dependencies, commandArguments);
}

async function createOpenReport() {
  const [author, reporter] = await Promise.all([signUp(EMAIL), storeMember()]);
  const activityId = await organiseActivity(author);
  return {author, reportId: await fileReport(reporter, {type: 'activity', activityId})};
}

test('list prints the open reports', async () => {
  const {reportId} = await createOpenReport();

  expect(JSON.parse(await runCommand('list'))).toMatchObject([{id: reportId, reason: 'spam'}]);
});

test('list escapes terminal control codes', async () => {
  const {reportId} = await createOpenReport();
  await getReportsRef().doc(reportId).update({reportedText: '\u001B[2J\u009B2J'});

  expect(await runCommand('list')).toContain(String.raw`\u001b[2J\u009b2J`);
});

test.each(['hide', 'dismiss', 'disable'])('%s closes the report', async (command) => {
  const {reportId} = await createOpenReport();

  await runCommand(command, reportId);

  expect(await runCommand('list')).toBe('No open reports.');
});

test.each([
  ['the reason of the report', [], 'spam'],
  ['the given reason', ['dangerous'], 'dangerous'],
])('hide tells the author %s', async (_name, reasonArguments, expectedReason) => {
  const {reportId} = await createOpenReport();

  await runCommand('hide', reportId, ...reasonArguments);

  const reasons = (await listNotificationEvents()).map(({content}) => content.moderationReason);
  expect(reasons).toContain(expectedReason);
});

test('disable applies to the author of the reported content', async () => {
  const {author, reportId} = await createOpenReport();

  await runCommand('disable', reportId);

  expect((await getTombstonesRef().doc(author.uid).get()).data()?.state).toBe('disabled');
});

test('erase removes the address of a disabled account', async () => {
  const {author, reportId} = await createOpenReport();
  await runCommand('disable', reportId);

  await runCommand('erase', author.uid);

  expect(await findPathsContaining(EMAIL)).toEqual([]);
});

test('erase rejects an active account', async () => {
  const {uid} = await storeMember();

  await expect(runCommand('erase', uid)).rejects.toThrow('is not disabled');
});

test('names a report that does not exist', async () => {
  await expect(runCommand('hide', 'missing')).rejects.toThrow('reports/missing does not exist');
});

test.each(['', 'hide', 'hide a/b', 'hide id rude', 'list all'])(
  'rejects with the usage for arguments "%s"',
  async (commandLine) => {
    await expect(runCommand(...commandLine.split(' '))).rejects.toThrow('Usage:');
  },
);
