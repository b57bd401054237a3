import {doc, getDocFromServer, where} from 'firebase/firestore';

import {COMMUNITY} from './support/community';
import {setUpRules} from './support/rulesEnvironment';
import {
  expectAllowedOnlyFor,
  getDocument,
  listCollection,
  listCollectionGroup,
  SIGNED_IN_VIEWERS,
  type Viewer,
} from './support/viewers';

setUpRules(COMMUNITY);

const GROUP_MEMBERS: Viewer[] = ['groupAdmin', 'groupMember'];

describe('groups', () => {
  test.each(['club', 'missing'])('any signed-in member gets groups/%s', (id) =>
    expectAllowedOnlyFor(SIGNED_IN_VIEWERS, getDocument(`groups/${id}`)),
  );

  test('any signed-in member searches them', () =>
    expectAllowedOnlyFor(
      SIGNED_IN_VIEWERS,
      listCollection('groups', where('searchKeys', 'array-contains', 'rando')),
    ));
});

describe('group messages', () => {
  test('only group members get one', () =>
    expectAllowedOnlyFor(GROUP_MEMBERS, getDocument('groups/club/messages/first')));

  test('only group members list them', () =>
    expectAllowedOnlyFor(GROUP_MEMBERS, listCollection('groups/club/messages')));
});

describe('memberships', () => {
  const path = 'groups/club/members';

  test('any signed-in member gets their own, existing or not', () =>
    expectAllowedOnlyFor(SIGNED_IN_VIEWERS, (firestore, uid) =>
      getDocFromServer(doc(firestore, path, uid)),
    ));

  test('only group members get an active one', () =>
    expectAllowedOnlyFor(GROUP_MEMBERS, getDocument(`${path}/groupAdmin`)));

  test('only its owner and the admin get a pending one', () =>
    expectAllowedOnlyFor(['groupPending', 'groupAdmin'], getDocument(`${path}/groupPending`)));

  test('only the admin learns that another member has none', () =>
    expectAllowedOnlyFor(['groupAdmin'], getDocument(`${path}/unknownUid`)));

  test('only group members list the active ones', () =>
    expectAllowedOnlyFor(GROUP_MEMBERS, listCollection(path, where('status', '==', 'active'))));

  test.each([
    ['no filter', []],
    ['status == pending', [where('status', '==', 'pending')]],
  ])('only the admin lists them with %s', (_description, filters) =>
    expectAllowedOnlyFor(['groupAdmin'], listCollection(path, ...filters)),
  );

  test.each(['groupAdmin', 'groupPending'] as const)(
    'only %s lists the collection group by that userId',
    (uid) =>
      expectAllowedOnlyFor([uid], listCollectionGroup('members', where('userId', '==', uid))),
  );

  test.each([
    ['no filter', []],
    ['groupId == club', [where('groupId', '==', 'club')]],
  ])('nobody lists the collection group with %s', (_description, filters) =>
    expectAllowedOnlyFor([], listCollectionGroup('members', ...filters)),
  );
});
