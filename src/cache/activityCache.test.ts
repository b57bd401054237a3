import {QueryClient} from '@tanstack/react-query';
import {buildActivity} from '@tests/support/documentFactories';
import {addMinutes} from 'date-fns';
import {cacheCardActivity} from './activityCache';
import {getActivityKey} from './queryKeys';

const activity = buildActivity();
const activityKey = getActivityKey(activity.id);
const page = {items: [activity], nextCursor: null};

function createClient() {
  return new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});
}

test.each([
  {queryName: 'discoverList', data: {pages: [page], pageParams: [null]}},
  {queryName: 'discoverMap', data: page},
  {queryName: 'groupOutings', data: {pages: [page], pageParams: [null]}},
  {queryName: 'linkedActivity', data: activity},
])('gives the activity the dataUpdatedAt of its $queryName query', ({queryName, data}) => {
  const queryClient = createClient();
  queryClient.setQueryData([queryName, 'source'], data, {updatedAt: 1000});
  queryClient.setQueryData(['discoverMap', 'other'], {...page, items: [buildActivity()]});

  cacheCardActivity(queryClient, activity);

  expect(queryClient.getQueryState(activityKey)).toMatchObject({
    data: activity,
    dataUpdatedAt: 1000,
  });
});

test('keeps a newer cached activity and its dataUpdatedAt', () => {
  const queryClient = createClient();
  const data = {...activity, updatedAt: addMinutes(activity.updatedAt, 1)};
  queryClient.setQueryData(activityKey, data, {updatedAt: 1000});

  cacheCardActivity(queryClient, activity);

  expect(queryClient.getQueryState(activityKey)).toMatchObject({data, dataUpdatedAt: 1000});
});
