import type {Query, QueryClient, QueryKey} from '@tanstack/react-query';
import {getActivityDetailsKey, getMessagesKey, getParticipantsKey} from './queryKeys';

const ACTIVITY_LIST_NAMES = [
  'discoverList',
  'discoverMap',
  'discoverCounts',
  'myActivities',
  'groupOutings',
];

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
