import {COMMUNITY, SERVER_STATE_COLLECTIONS} from './support/community';
import {setUpRules} from './support/rulesEnvironment';
import {
  expectAllowedOnlyFor,
  getDocument,
  listCollection,
  listCollectionGroup,
} from './support/viewers';

setUpRules(COMMUNITY);

test.each([
  'users/organiser',
  'users/organiser/notifications/entry',
  'users/organiser/blockedUsers/refused',
  'users/organiser/threadStates/public',
  'subscriptions/organiser',
])('only the owner gets %s', (path) => expectAllowedOnlyFor(['organiser'], getDocument(path)));

describe.each(['notifications', 'blockedUsers', 'threadStates'])('%s', (collectionId) => {
  test('only the owner lists them', () =>
    expectAllowedOnlyFor(['organiser'], listCollection(`users/organiser/${collectionId}`)));

  test('nobody lists the collection group', () =>
    expectAllowedOnlyFor([], listCollectionGroup(collectionId)));
});

test.each(['users', 'subscriptions', ...SERVER_STATE_COLLECTIONS])('nobody lists %s', (path) =>
  expectAllowedOnlyFor([], listCollection(path)),
);

test.each(SERVER_STATE_COLLECTIONS)('nobody gets a document of %s', (path) =>
  expectAllowedOnlyFor([], getDocument(`${path}/entry`)),
);
