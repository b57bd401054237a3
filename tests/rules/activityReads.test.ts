import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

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

const PARTICIPANTS: Viewer[] = ['organiser', 'accepted'];
const GROUP_MEMBERS: Viewer[] = ['groupAdmin', 'groupMember'];
const IS_LISTED = where('isListed', '==', true);

describe('activities', () => {
  test.each(['public', 'cancelled', 'missing'])('any signed-in member gets a %s activity', (id) =>
    expectAllowedOnlyFor(SIGNED_IN_VIEWERS, getDocument(`activities/${id}`)),
  );

  test('only group members, participants and pending requesters get a members-only outing', () =>
    expectAllowedOnlyFor(
      [...GROUP_MEMBERS, ...PARTICIPANTS, 'pending'],
      getDocument('activities/membersOnly'),
    ));

  test('only participants and pending requesters get a members-only outing of a deleted group', () =>
    expectAllowedOnlyFor([...PARTICIPANTS, 'pending'], getDocument('activities/detached')));

  test('any signed-in member runs the Discover query', () =>
    expectAllowedOnlyFor(
      SIGNED_IN_VIEWERS,
      listCollection(
        'activities',
        IS_LISTED,
        where('areaKeys', 'array-contains-any', ['france']),
        where('sport', '==', 'trail'),
        orderBy('startAt'),
        limit(40),
      ),
    ));

  test('any signed-in member counts listed activities', () =>
    expectAllowedOnlyFor(SIGNED_IN_VIEWERS, (firestore) =>
      getCountFromServer(query(collection(firestore, 'activities'), IS_LISTED)),
    ));

  test('nobody counts all activities', () =>
    expectAllowedOnlyFor([], (firestore) =>
      getCountFromServer(collection(firestore, 'activities')),
    ));

  test('only group members list all the outings of a group', () =>
    expectAllowedOnlyFor(
      GROUP_MEMBERS,
      listCollection('activities', where('groupId', '==', 'club')),
    ));

  test('any signed-in member lists the public outings of a group', () =>
    expectAllowedOnlyFor(
      SIGNED_IN_VIEWERS,
      listCollection('activities', where('groupId', '==', 'club'), IS_LISTED),
    ));

  test.each([
    ['no filter', []],
    ['isListed == false', [where('isListed', '==', false)]],
    ['isListed in [true, false]', [where('isListed', 'in', [true, false])]],
    ['visibility == members', [where('visibility', '==', 'members')]],
    ['groupId == null', [where('groupId', '==', null)]],
    ['groupId != null', [where('groupId', '!=', null)]],
    ['the groupId of another group', [where('groupId', 'in', ['club', 'otherClub'])]],
  ])('nobody lists activities with %s', (_description, filters) =>
    expectAllowedOnlyFor([], listCollection('activities', ...filters)),
  );
});

describe.each(['public', 'cancelled', 'membersOnly'])('private data of a %s activity', (id) => {
  test.each([
    'private/details',
    'messages/first',
    'carpoolOffers/offer',
    'carpoolOffers/offer/seats/accepted',
    'participations/organiser',
  ])('only participants get %s', (path) =>
    expectAllowedOnlyFor(PARTICIPANTS, getDocument(`activities/${id}/${path}`)),
  );

  test.each(['messages', 'carpoolOffers', 'carpoolOffers/offer/seats'])(
    'only participants list %s',
    (path) => expectAllowedOnlyFor(PARTICIPANTS, listCollection(`activities/${id}/${path}`)),
  );
});

test('nobody lists the private collection', () =>
  expectAllowedOnlyFor([], listCollection('activities/public/private')));

test.each(['private', 'messages', 'carpoolOffers', 'seats', 'participations'])(
  'nobody lists the %s collection group',
  (collectionId) => expectAllowedOnlyFor([], listCollectionGroup(collectionId)),
);

test('only the rider lists the seats collection group by userId', () =>
  expectAllowedOnlyFor(
    ['accepted'],
    listCollectionGroup('seats', where('userId', '==', 'accepted')),
  ));

test('nobody lists the seats collection group by activityId', () =>
  expectAllowedOnlyFor([], listCollectionGroup('seats', where('activityId', '==', 'public'))));

describe('participations', () => {
  const path = 'activities/public/participations';

  test('any signed-in member gets their own, existing or not', () =>
    expectAllowedOnlyFor(SIGNED_IN_VIEWERS, (firestore, uid) =>
      getDocFromServer(doc(firestore, path, uid)),
    ));

  test.each(['pending', 'refused', 'withdrawn', 'left', 'removed'] as const)(
    'only its owner and the organiser get one whose status is %s',
    (status) => expectAllowedOnlyFor([status, 'organiser'], getDocument(`${path}/${status}`)),
  );

  test('only the organiser learns that another member has none', () =>
    expectAllowedOnlyFor(['organiser'], getDocument(`${path}/unknownUid`)));

  test('only participants list the accepted ones', () =>
    expectAllowedOnlyFor(PARTICIPANTS, listCollection(path, where('status', '==', 'accepted'))));

  test.each([
    ['no filter', []],
    ['status == pending', [where('status', '==', 'pending')]],
    ['role == organiser', [where('role', '==', 'organiser')]],
  ])('only the organiser lists them with %s', (_description, filters) =>
    expectAllowedOnlyFor(['organiser'], listCollection(path, ...filters)),
  );

  test.each(['organiser', 'pending'] as const)(
    'only %s lists the collection group by that userId',
    (uid) =>
      expectAllowedOnlyFor(
        [uid],
        listCollectionGroup('participations', where('userId', '==', uid)),
      ),
  );

  test('nobody lists the collection group by activityId', () =>
    expectAllowedOnlyFor(
      [],
      listCollectionGroup('participations', where('activityId', '==', 'public')),
    ));
});
