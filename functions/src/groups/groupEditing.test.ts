import {getCircleAreaKeys} from '@sillage/domain/geo/areaKeys';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {ANNECY} from '@tests/support/documentFactories';
import {
  getStoredGroup,
  getStoredMembership,
  getStoredOuting,
  storeClub,
  storeOuting,
} from '@tests/support/groupFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {addDays} from 'date-fns';

import {getGroupsRef} from '../firestore/references';
import {createGroup} from './createGroup';
import {updateGroup} from './updateGroup';

setUpBackend();

const INPUT = {
  groupId: 'chamois',
  name: 'Les Chamois Véloces',
  kind: 'club',
  areaLabel: 'Annecy',
  ...ANNECY,
  description: null,
} as const;

function storePremiumMember() {
  return storeMember({premiumUntil: addDays(TEST_NOW, 1)});
}

describe('createGroup', () => {
  test('makes the caller the admin and only member', async () => {
    const creator = await storePremiumMember();

    await createGroup(dependencies, creator, INPUT);

    expect(await getStoredGroup(INPUT.groupId)).toMatchObject({
      adminId: creator.uid,
      memberCount: 1,
    });
    expect(await getStoredMembership(INPUT.groupId, creator)).toMatchObject({
      role: 'admin',
      status: 'active',
    });
  });

  test.each([
    ['searchKeys', ['veloc']],
    ['areaKeys', getCircleAreaKeys(ANNECY, 5)],
  ])('stores %s that a query finds', async (field, keys) => {
    await createGroup(dependencies, await storePremiumMember(), INPUT);

    const {docs} = await getGroupsRef().where(field, 'array-contains-any', keys).get();
    expect(docs.map(({id}) => id)).toEqual([INPUT.groupId]);
  });

  test('stores the grid point, never the exact address', async () => {
    await createGroup(dependencies, await storePremiumMember(), {
      ...INPUT,
      lat: 45.9012,
      lon: 6.1291,
    });

    expect(await getStoredGroup(INPUT.groupId)).toMatchObject({lat: 45.9, lon: 6.13});
  });

  test('leaves the group unchanged on a retry', async () => {
    const creator = await storePremiumMember();
    const {groupId} = await storeClub({adminId: creator.uid});

    await createGroup(dependencies, creator, {...INPUT, groupId});

    expect(await getStoredGroup(groupId)).toMatchObject({memberCount: 2});
  });

  test.each([null, TEST_NOW])(
    'rejects with premium_required when premiumUntil is %s',
    async (premiumUntil) => {
      const result = createGroup(dependencies, await storeMember({premiumUntil}), INPUT);

      await expect(result).rejects.toMatchObject({details: {reason: 'premium_required'}});
    },
  );

  test("rejects with not_allowed for the groupId of another admin's group", async () => {
    const {groupId} = await storeClub();

    const result = createGroup(dependencies, await storePremiumMember(), {...INPUT, groupId});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });

  test('rejects with outside_coverage when no commune is near', async () => {
    const addressDirectory = {search: async () => [], findNearestCommune: async () => null};

    const result = createGroup(
      {...dependencies, addressDirectory},
      await storePremiumMember(),
      INPUT,
    );

    await expect(result).rejects.toMatchObject({
      details: {fieldErrors: {areaLabel: 'outside_coverage'}},
    });
  });
});

describe('updateGroup', () => {
  test('replaces the name and its searchKeys, without Premium', async () => {
    const {groupId, admin} = await storeClub();

    await updateGroup(dependencies, admin, {...INPUT, groupId});

    expect(await getStoredGroup(groupId)).toMatchObject({
      name: INPUT.name,
      searchKeys: expect.arrayContaining(['chamois']),
    });
  });

  test("updates groupName on that group's outings only", async () => {
    const {groupId, admin} = await storeClub();
    const [outing, otherOuting] = await Promise.all([
      storeOuting(groupId),
      storeOuting('otherGroup'),
    ]);

    await updateGroup(dependencies, admin, {...INPUT, groupId});

    expect(await getStoredOuting(outing)).toMatchObject({groupName: INPUT.name});
    expect(await getStoredOuting(otherOuting)).toEqual(otherOuting);
  });

  test('rejects with not_allowed when the caller is not the admin', async () => {
    const {groupId, member} = await storeClub();

    const result = updateGroup(dependencies, member, {...INPUT, groupId});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });
});
