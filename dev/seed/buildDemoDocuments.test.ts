import {type Activity, activitySchema} from '@sillage/domain/activities/activity';
import {getRemainingCapacity} from '@sillage/domain/activities/capacity';
import {REGIONS} from '@sillage/domain/geo/regions';
import {getRegionAreaKey} from '@sillage/domain/geo/areaKeys';
import {groupSchema} from '@sillage/domain/groups/group';
import {LIMITS} from '@sillage/domain/limits';
import {setUpBackend} from '@tests/support/backend';
import {TEST_NOW} from '@tests/support/TestClock';
import {countBy, difference, once, uniq} from 'es-toolkit';

import {buildDemoDocuments} from './buildDemoDocuments';
import type {SeedDocument} from './seedDocument';
import {GROUP_IDS} from './showcaseIds';
import {TEST_LOGINS} from './testLogins';

setUpBackend();

const getDocuments = once(() => buildDemoDocuments(TEST_NOW));

function listDocuments(pathPattern: RegExp): SeedDocument[] {
  return getDocuments().filter(({path}) => pathPattern.test(path));
}

function listActivities(): Activity[] {
  return listDocuments(/^activities\/[^/]+$/).map(({data}) => activitySchema.parse(data));
}

function countByParentId(documents: SeedDocument[]): Record<string, number> {
  return countBy(documents, ({path}) => String(path.split('/')[1]));
}

function hasStatus(status: string): (document: SeedDocument) => boolean {
  return ({data}) => 'status' in data && data.status === status;
}

test('builds the same documents on every run', () => {
  expect(buildDemoDocuments(TEST_NOW)).toEqual(getDocuments());
});

test('gives each document a path of its own', () => {
  const paths = listDocuments(/./).map(({path}) => path);

  expect(uniq(paths)).toHaveLength(paths.length);
});

test('lists an upcoming activity in every region', () => {
  const areaKeys = listActivities()
    .filter(({isListed, startAt}) => isListed && startAt > TEST_NOW)
    .flatMap((activity) => activity.areaKeys);

  expect(
    difference(
      REGIONS.map(({code}) => getRegionAreaKey(code)),
      areaKeys,
    ),
  ).toEqual([]);
});

test('sets acceptedCount to the number of accepted participations', () => {
  const accepted = listDocuments(/\/participations\//).filter(hasStatus('accepted'));

  expect(
    Object.fromEntries(listActivities().map(({id, acceptedCount}) => [id, acceptedCount])),
  ).toEqual(countByParentId(accepted));
});

test('keeps every activity within its maximum', () => {
  expect(listActivities().filter((activity) => getRemainingCapacity(activity) < 0)).toEqual([]);
});

test('keeps every free member within the open activity limit', () => {
  const overLimitIds = Object.entries(countByParentId(listDocuments(/\/openActivities\//)))
    .filter(([, openCount]) => openCount > LIMITS.freeOpenActivityCount)
    .map(([userId]) => userId);

  expect(overLimitIds).toEqual([TEST_LOGINS.camille.uid]);
});

test('sets memberCount to the number of active members', () => {
  const groups = listDocuments(/^groups\/[^/]+$/).map(({data}) => groupSchema.parse(data));
  const activeCounts = countByParentId(listDocuments(/\/members\//).filter(hasStatus('active')));

  expect(Object.fromEntries(groups.map(({id, memberCount}) => [id, memberCount]))).toEqual(
    activeCounts,
  );
  expect(activeCounts[GROUP_IDS.hikers]).toBe(124);
});
