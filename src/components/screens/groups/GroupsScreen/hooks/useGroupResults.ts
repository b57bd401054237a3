import {FRANCE_AREA_KEY, getCircleAreaKeys} from '@sillage/domain/geo/areaKeys';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import type {Group} from '@sillage/domain/groups/group';
import {type GroupSearch, matchesGroupSearch} from '@sillage/domain/groups/groupSearch';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useDependencies} from '@/hooks/useDependencies';
import {GROUP_PAGE_SIZE} from '@/services/GroupService/GroupService';
import {GROUP_LIST_NAME} from '../../groupCache';
import {useGroupPages} from '../../hooks/useGroupPages';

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
  const query = useGroupPages<Group>({
    queryKey: [GROUP_LIST_NAME, filter],
    fetchPage: (lastGroup) => groupService.fetchGroups(filter, lastGroup),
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
