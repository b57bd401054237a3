import type {Group} from '@sillage/domain/groups/group';
import type {MyGroup} from '@/hooks/useMyGroups';

export type GroupRow =
  | {type: 'myGroupsTitle'}
  | {type: 'nearbyTitle'}
  | ({type: 'myGroup'} & MyGroup)
  | {type: 'group'; group: Group};

export type EmptyCause = 'noMatch' | 'noneNearby' | 'noOtherNearby';

/** The member's groups come first, and no group is listed twice. */
export function buildGroupRows(
  myGroups: MyGroup[],
  results: Group[],
  isSearching: boolean,
): GroupRow[] {
  const myGroupIds = new Set(myGroups.map(({group}) => group.id));
  const resultsById = new Map(results.map((group) => [group.id, group]));
  const myRows = myGroups
    .filter(({group}) => !isSearching || resultsById.has(group.id))
    .map((myGroup): GroupRow => ({type: 'myGroup', ...myGroup}));
  const otherRows = [...resultsById.values()]
    .filter(({id}) => !myGroupIds.has(id))
    .map((group): GroupRow => ({type: 'group', group}));

  if (isSearching) {
    return [...myRows, ...otherRows];
  }
  const nearbyRows: GroupRow[] = [{type: 'nearbyTitle'}, ...otherRows];
  return myRows.length > 0 ? [{type: 'myGroupsTitle'}, ...myRows, ...nearbyRows] : nearbyRows;
}

/** Null if `rows` holds a result. */
export function getEmptyCause(rows: GroupRow[], isSearching: boolean): EmptyCause | null {
  if (isSearching) {
    return rows.length === 0 ? 'noMatch' : null;
  }
  if (rows.some(({type}) => type === 'group')) {
    return null;
  }
  return rows.some(({type}) => type === 'myGroup') ? 'noOtherNearby' : 'noneNearby';
}
