import type {QueryClient} from '@tanstack/react-query';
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
