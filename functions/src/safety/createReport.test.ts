import {
  blockMember,
  createGroupAs,
  fileReport,
  joinActivity,
  joinGroup,
  organiseActivity,
  postMessage,
} from '@tests/support/accountFixtures';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {storeMember, storeActivity} from '@tests/support/storedFixtures';

import {leaveGroup} from '../groups/leaveGroup';
import {requestParticipation} from '../participations/requestParticipation';
import {createReport} from './createReport';
import {getReport, getReportsRef} from './reports';

setUpBackend();

const NOT_FOUND = {details: {reason: 'not_found'}};

async function storeMembers() {
  const alias = 'Camille';
  const [author, reporter] = await Promise.all([storeMember({alias}), storeMember()]);
  return {
    author: {...author, alias},
    reporter,
    memberTarget: {type: 'member', userId: author.uid} as const,
  };
}

async function buildActivityReport() {
  const {author, reporter} = await storeMembers();
  const {id} = await storeActivity(author, {title: 'Cheap watches', notes: 'Buy now'});
  const target = {type: 'activity', activityId: id} as const;
  return {
    author,
    reporter,
    input: {reportId: 'report', target, reason: 'spam', comment: null} as const,
  };
}

test('stores the organiser and a copy of the text of an activity', async () => {
  const {author, reporter, input} = await buildActivityReport();

  await createReport(dependencies, reporter, input);

  expect(await getReport(input.reportId)).toMatchObject({
    reporterId: reporter.uid,
    authorId: author.uid,
    reportedText: 'Cheap watches\ntrail\nBuy now',
    status: 'open',
  });
});

test('stores the admin and a copy of the text of a group', async () => {
  const {author, reporter} = await storeMembers();
  const groupId = await createGroupAs(author, 'Cheap watches');

  const reportId = await fileReport(reporter, {type: 'group', groupId});

  expect(await getReport(reportId)).toMatchObject({
    authorId: author.uid,
    reportedText: 'Cheap watches\nAnnecy',
  });
});

test('stores the sender and a copy of a message', async () => {
  const {author, reporter} = await storeMembers();
  const threadId = await organiseActivity(author);
  await joinActivity(threadId, author, reporter);
  const target = await postMessage({threadType: 'activity', threadId}, author, 'Buy now');

  const reportId = await fileReport(reporter, target);

  expect(await getReport(reportId)).toMatchObject({authorId: author.uid, reportedText: 'Buy now'});
});

test('creates one report for a retried call', async () => {
  const {reporter, input} = await buildActivityReport();

  await createReport(dependencies, reporter, input);
  await createReport(dependencies, reporter, input);

  expect((await getReportsRef().get()).size).toBe(1);
});

test('rejects with not_allowed when another member used the reportId', async () => {
  const {reporter, input} = await buildActivityReport();
  await createReport(dependencies, reporter, input);

  const result = createReport(dependencies, await storeMember(), input);

  await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
});

test('rejects the 21st report of a day with rate_limited', async () => {
  const {reporter, input} = await buildActivityReport();
  for (let index = 0; index < 20; index += 1) {
    await fileReport(reporter, input.target);
  }

  const result = fileReport(reporter, input.target);

  await expect(result).rejects.toMatchObject({details: {reason: 'rate_limited'}});
});

test.each([
  {type: 'activity', activityId: 'missing'},
  {type: 'group', groupId: 'missing'},
  {type: 'message', threadType: 'group', threadId: 'missing', messageId: 'missing'},
  {type: 'member', userId: 'missing'},
] as const)('rejects with not_found for a missing $type', async (target) => {
  await expect(fileReport(await storeMember(), target)).rejects.toMatchObject(NOT_FOUND);
});

test('rejects with not_found for a members-only outing of another group', async () => {
  const {author, reporter} = await storeMembers();
  const {id} = await storeActivity(author, {visibility: 'members', groupId: 'club'});

  const result = fileReport(reporter, {type: 'activity', activityId: id});

  await expect(result).rejects.toMatchObject(NOT_FOUND);
});

test.each(['activity', 'group'] as const)(
  'rejects with not_found for a message in a %s thread that the reporter cannot read',
  async (threadType) => {
    const {author, reporter} = await storeMembers();
    const target = await postMessage({threadType, threadId: 'private'}, author, 'Hello');

    await expect(fileReport(reporter, target)).rejects.toMatchObject(NOT_FOUND);
  },
);

test('does not confirm to a pending requester who the organiser is', async () => {
  const {author, reporter, memberTarget} = await storeMembers();
  const activityId = await organiseActivity(author);
  await requestParticipation(dependencies, reporter, {activityId, note: null});

  await expect(fileReport(reporter, memberTarget)).rejects.toMatchObject(NOT_FOUND);
});

test('lets an organiser report a pending requester', async () => {
  const {author, reporter, memberTarget} = await storeMembers();
  const activityId = await organiseActivity(reporter);
  await requestParticipation(dependencies, author, {activityId, note: null});

  const reportId = await fileReport(reporter, memberTarget);

  expect(await getReport(reportId)).toMatchObject({reportedText: author.alias});
});

test('lets a group member report a former member whose message remains', async () => {
  const {author, reporter, memberTarget} = await storeMembers();
  const groupId = await createGroupAs(reporter);
  await joinGroup(groupId, reporter, author);
  await postMessage({threadType: 'group', threadId: groupId}, author, 'Goodbye');
  await leaveGroup(dependencies, author, {groupId});

  const reportId = await fileReport(reporter, memberTarget);

  expect(await getReport(reportId)).toMatchObject({authorId: author.uid});
});

test('lets a member report someone on their block list', async () => {
  const {author, reporter, memberTarget} = await storeMembers();
  await blockMember(reporter, author);

  const reportId = await fileReport(reporter, memberTarget);

  expect(await getReport(reportId)).toMatchObject({authorId: author.uid});
});
