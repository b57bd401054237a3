import {FRANCE_AREA_KEY, getCircleAreaKeys} from '@sillage/domain/geo/areaKeys';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import type {Group} from '@sillage/domain/groups/group';
import {type GroupSearch, matchesGroupSearch} from '@sillage/domain/groups/groupSearch';
import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {useDependencies} from '@/hooks/useDependencies';
import {GROUP_PAGE_SIZE, type GroupCursor} from '@/services/GroupService/GroupService';
import {listPageItems} from '@/utils/paging';
import {GROUP_LIST_NAME} from '../../groupCache';

const NEARBY_RADIUS_KM = 50;

export interface GroupResults {
  query: UseInfiniteQueryResult<Group[]>;
  /** The loaded groups that match. */
  groups: Group[];
  /** False after a page without a match, so that scrolling never reads the whole collection. */
  isPagingAutomatic: boolean;
}

/** The groups that match `search`, or without one, the groups around `point` or in all of France. */
export function useGroupResults(search: GroupSearch | null, point: Point | null): GroupResults {
  const {groupService} = useDependencies();
  const filter = search
    ? {searchKey: search.queryKey}
    : {areaKeys: point ? getCircleAreaKeys(point, NEARBY_RADIUS_KM) : [FRANCE_AREA_KEY]};
  const query = useInfiniteQuery({
    queryKey: [GROUP_LIST_NAME, filter],
    queryFn: ({pageParam: cursor}) => groupService.fetchGroups(filter, cursor),
    initialPageParam: null as GroupCursor | null,
    getNextPageParam: ({nextCursor}) => nextCursor,
    select: listPageItems<Group, GroupCursor>,
    staleTime: 0,
  });

  function isMatch(group: Group): boolean {
    return search
      ? matchesGroupSearch(group, search)
      : !point || getDistanceKm(point, group) <= NEARBY_RADIUS_KM;
  }

  const loadedGroups = query.data ?? [];
  return {
    query,
    groups: loadedGroups.filter(isMatch),
    isPagingAutomatic: loadedGroups.slice(-GROUP_PAGE_SIZE).some(isMatch),
  };
}
