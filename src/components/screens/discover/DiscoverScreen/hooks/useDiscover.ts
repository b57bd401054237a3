import type {ActivitySearch} from '@sillage/domain/discover/activitySearch';
import {resolveDays} from '@sillage/domain/discover/dateFilter';
import {countActiveFilters, type Filters} from '@sillage/domain/discover/filters';
import {getAreaTimeZone} from '@sillage/domain/discover/searchArea';
import {useAtom} from 'jotai';
import {useNow} from '@/hooks/useNow';
import {filtersAtom} from './discoverAtoms';
import {type AreaState, useSearchArea} from './useSearchArea';

export type SheetName = 'origin' | 'radius' | 'filters' | 'regions' | 'overseas';

export interface DiscoverState extends AreaState {
  search: ActivitySearch;
  filters: Filters;
  filterCount: number;
  setFilters: (filters: Filters) => void;
  now: Date;
  timeZone: string;
}

/** The area and the filters that the list and the map share. */
export function useDiscover(): DiscoverState {
  const areaState = useSearchArea();
  const [{dates, ...otherFilters}, setFilters] = useAtom(filtersAtom);
  const now = useNow();

  const timeZone = getAreaTimeZone(areaState.area);
  const days = dates && resolveDays(dates, now, timeZone);
  const filters = {...otherFilters, dates: days && dates};

  return {
    ...areaState,
    search: {...otherFilters, days, area: areaState.area},
    filters,
    filterCount: countActiveFilters(filters),
    setFilters,
    now,
    timeZone,
  };
}
