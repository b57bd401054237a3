import type {Group} from '@sillage/domain/groups/group';
import type {QueryClient} from '@tanstack/react-query';
import {getGroupKey} from '@/cache/queryKeys';

export const GROUP_LIST_NAME = 'groupList';

/** Call it after an action that changes what the nearby groups or a search show. */
export function invalidateGroupLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({queryKey: [GROUP_LIST_NAME]});
}

/** Copies a card's group to its own query, with the fetch time of the list on screen. */
export function cacheCardGroup(queryClient: QueryClient, group: Group): void {
  const queryKey = getGroupKey(group.id);
  if (!queryClient.getQueryData(queryKey)) {
    const [list] = queryClient
      .getQueryCache()
      .findAll({queryKey: [GROUP_LIST_NAME], type: 'active'});
    queryClient.setQueryData(queryKey, group, {updatedAt: list?.state.dataUpdatedAt ?? 0});
  }
}
