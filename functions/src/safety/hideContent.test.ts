import {
  createGroupAs,
  deliverOutbox,
  joinActivity,
  joinGroup,
  organiseActivity,
  postMessage,
} from '@tests/support/accountFixtures';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {findPathsContaining} from '@tests/support/databaseScan';
import {storeMember} from '@tests/support/storedFixtures';

import {getActivitiesRef, getInboxRef} from '../firestore/references';
import {hideContent} from './hideContent';

setUpBackend();

const TEXT = 'Cheap watches';

async function createActivityTarget() {
  const [author, reader] = await Promise.all([storeMember(), storeMember()]);
  const texts = {
    title: TEXT,
    sport: TEXT,
    notes: TEXT,
    raceName: TEXT,
    raceInfo: TEXT,
    meetLabel: TEXT,
  };
  const activityId = await organiseActivity(author, {type: 'race', ...texts, interests: [TEXT]});
  await joinActivity(activityId, author, reader);
  return {author, target: {type: 'activity', activityId} as const};
}

async function createGroupTarget() {
  const [author, reader] = await Promise.all([storeMember(), storeMember()]);
  const groupId = await createGroupAs(author, TEXT);
  await joinGroup(groupId, author, reader);
  await organiseActivity(author, {groupId, visibility: 'public'});
  return {author, target: {type: 'group', groupId} as const};
}

async function createMessageTarget() {
  const author = {...(await storeMember()), alias: 'Nora'};
  const threadId = await organiseActivity(author);
  return {author, target: await postMessage({threadType: 'activity', threadId}, author, TEXT)};
}

describe.each([
  ['activityHidden', createActivityTarget],
  ['groupHidden', createGroupTarget],
  ['messageHidden', createMessageTarget],
] as const)('%s', (kind, createTarget) => {
  test('leaves the text nowhere but in the inbox of its author', async () => {
    const {author, target} = await createTarget();
    await deliverOutbox();

    await hideContent(dependencies, target, 'spam');
    await deliverOutbox();

    const paths = await findPathsContaining(TEXT);
    expect(paths.filter((path) => !path.startsWith(getInboxRef(author.uid).path))).toEqual([]);
  });

  test('tells the author the reason once, even when repeated', async () => {
    const {author, target} = await createTarget();

    await hideContent(dependencies, target, 'dangerous');
    await hideContent(dependencies, target, 'dangerous');
    await deliverOutbox();

    const {docs} = await getInboxRef(author.uid).where('kind', '==', kind).get();
    expect(docs.map((entry) => entry.data().moderationReason)).toEqual(['dangerous']);
  });
});

test('cancels and unlists an upcoming activity', async () => {
  const {target} = await createActivityTarget();

  await hideContent(dependencies, target, 'spam');

  const activity = (await getActivitiesRef().doc(target.activityId).get()).data();
  expect(activity).toMatchObject({status: 'cancelled', isListed: false});
});

test('rejects a member target', async () => {
  const result = hideContent(dependencies, {type: 'member', userId: 'nora'}, 'spam');

  await expect(result).rejects.toThrow('disable the account');
});
