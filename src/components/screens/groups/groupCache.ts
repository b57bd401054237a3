import type {QueryClient} from '@tanstack/react-query';

export const GROUP_LIST_NAME = 'groupList';

/** Call it after an action that changes what the nearby groups or a search show. */
export function invalidateGroupLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({queryKey: [GROUP_LIST_NAME]});
}
