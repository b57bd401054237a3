import type {Activity} from '@sillage/domain/activities/activity';
import type {Page} from '@sillage/domain/page';
import type {InfiniteData, Query, QueryClient, QueryKey} from '@tanstack/react-query';
import {isEqual} from 'date-fns';
import {listPageItems} from '@/utils/paging';
import {
  getActivityDetailsKey,
  getActivityKey,
  getMessagesKey,
  getParticipantsKey,
} from './queryKeys';

const ACTIVITY_LIST_NAMES = [
  'discoverList',
  'discoverMap',
  'discoverCounts',
  'myActivities',
  'groupOutings',
];

/** The queries that feed cards, except `myActivities`, which caches each activity as it loads. */
const CARD_QUERY_NAMES = ['discoverList', 'discoverMap', 'groupOutings', 'linkedActivity'];

type CardQueryData = InfiniteData<Page<Activity>> | Page<Activity> | Activity | null | undefined;

function listCardActivities(data: CardQueryData): Activity[] {
  if (!data) {
    return [];
  }
  if ('pages' in data) {
    return listPageItems(data);
  }
  return 'items' in data ? data.items : [data];
}

/** When a query last fetched this version of the activity, or 0 if none holds it. */
function getFetchTime(queryClient: QueryClient, activity: Activity): number {
  const fetchTimes = CARD_QUERY_NAMES.flatMap((queryName) =>
    queryClient.getQueriesData<CardQueryData>({queryKey: [queryName]}),
  )
    .filter(([, data]) =>
      listCardActivities(data).some(
        ({id, updatedAt}) => id === activity.id && isEqual(updatedAt, activity.updatedAt),
      ),
    )
    .map(([queryKey]) => queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
  return Math.max(0, ...fetchTimes);
}

/** Copies a card's activity to its own query, with the fetch time that the offline banner shows. */
export function cacheCardActivity(queryClient: QueryClient, activity: Activity): void {
  const queryKey = getActivityKey(activity.id);
  const cachedActivity = queryClient.getQueryData<Activity | null>(queryKey);
  if (!cachedActivity || cachedActivity.updatedAt < activity.updatedAt) {
    queryClient.setQueryData(queryKey, activity, {updatedAt: getFetchTime(queryClient, activity)});
  }
}

/** Call it after an action that changes what a list of activities shows. */
export function invalidateActivityLists(queryClient: QueryClient): void {
  for (const queryName of ACTIVITY_LIST_NAMES) {
    void queryClient.invalidateQueries({queryKey: [queryName]});
  }
}

/** Erases what only accepted members may hold, from memory and so from the offline cache. */
export function erasePrivateActivityData(queryClient: QueryClient, activityId: string): void {
  const queryKeys = [
    getActivityDetailsKey(activityId),
    getParticipantsKey(activityId),
    getMessagesKey(activityId),
  ];
  for (const queryKey of queryKeys) {
    void queryClient.resetQueries({queryKey});
  }
}

function isUnwatched(query: Query | undefined): boolean {
  return !query || query.getObserversCount() === 0;
}

/** Leaves a query that a screen is watching alone: its listener's data may be newer. */
export function setUnwatchedData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): void {
  if (isUnwatched(queryClient.getQueryCache().find({queryKey}))) {
    queryClient.setQueryData(queryKey, data);
  }
}

/** Erases the private data of every thread that is neither on screen nor in `retainedIds`. */
export function prunePrivateData(queryClient: QueryClient, retainedIds: Set<string>): void {
  for (const queryName of ['activityDetails', 'participants', 'messages']) {
    queryClient.removeQueries({
      queryKey: [queryName],
      predicate: (query) => isUnwatched(query) && !retainedIds.has(String(query.queryKey[1])),
    });
  }
}
