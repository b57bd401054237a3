import {dehydrate, hydrate, QueryClient} from '@tanstack/react-query';
import {buildActivity, buildActivityDetails} from '@tests/support/documentFactories';
import {range} from 'es-toolkit';
import {deserializeCache, MAX_CACHE_LENGTH, serializeCache} from './cacheFormat';

function createClient() {
  return new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
}

function serializeQueries(queries) {
  const queryClient = createClient();
  queries.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  return serializeCache({buster: '1', timestamp: 0, clientState: dehydrate(queryClient)});
}

function restoreData(json, queryKey) {
  const queryClient = createClient();
  hydrate(queryClient, deserializeCache(json).clientState);
  return queryClient.getQueryData(queryKey);
}

function buildLongActivityQueries() {
  return range(500).map((index) => [['activity', index], buildActivity({notes: 'n'.repeat(2000)})]);
}

test('restores an activity with its dates', () => {
  const activity = buildActivity();

  const json = serializeQueries([[['activity', activity.id], activity]]);

  expect(restoreData(json, ['activity', activity.id])).toEqual(activity);
});

test('drops an entry that no longer matches its schema', () => {
  const json = serializeQueries([[['activity', 'outdated'], {title: 'Outdated format'}]]);

  expect(restoreData(json, ['activity', 'outdated'])).toBeUndefined();
});

test('throws on truncated JSON', () => {
  const json = serializeQueries([[['commune'], 'Annecy']]);

  expect(() => deserializeCache(json.slice(0, -5))).toThrow();
});

test('stays within the size bound', () => {
  const {entries} = JSON.parse(serializeQueries(buildLongActivityQueries()));

  expect(entries.map((entry) => JSON.stringify(entry)).join('').length).toBeLessThanOrEqual(
    MAX_CACHE_LENGTH,
  );
});

test('keeps the meeting point when the cache is full', () => {
  const details = buildActivityDetails();

  const json = serializeQueries([
    ...buildLongActivityQueries(),
    [['activityDetails', 'a'], details],
  ]);

  expect(restoreData(json, ['activityDetails', 'a'])).toEqual(details);
});
