import type {AddressResult} from '@sillage/domain/addresses/address';
import {parseCoordinates} from '@sillage/domain/addresses/parseCoordinates';
import type {Point} from '@sillage/domain/geo/point';
import {LIMITS} from '@sillage/domain/limits';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useDependencies} from '@/hooks/useDependencies';

const DEBOUNCE_DELAY_MS = 250;

export interface AddressSearch {
  /** While `isSearching`, these are the results of the previous query, if this one refines it. */
  results: AddressResult[] | undefined;
  isSearching: boolean;
  isTooLong: boolean;
  isCoordinates: boolean;
  error: Error | null;
  refetch: () => unknown;
}

/** True when `query` is `previousQuery` with characters added or removed at its end. */
function isRefinement(query: string, previousQuery: string): boolean {
  return query !== '' && (query.startsWith(previousQuery) || previousQuery.startsWith(query));
}

export function useAddressSearch(query: string, referencePoint: Point | null): AddressSearch {
  const {addressService} = useDependencies();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  const isTooLong = query.length > LIMITS.addressQueryMaxLength;
  const isDebouncing = query !== debouncedQuery;
  const point = referencePoint && {lat: referencePoint.lat, lon: referencePoint.lon};

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), query === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['addressSearch', debouncedQuery, point],
    queryFn: () => addressService.searchAddresses(debouncedQuery, point),
    enabled: query !== '' && !isTooLong && !isDebouncing,
    placeholderData: (previousResults, previousQuery) =>
      isRefinement(debouncedQuery, String(previousQuery?.queryKey[1]))
        ? previousResults
        : undefined,
    staleTime: Infinity,
  });
  const isSearching = query !== '' && !isTooLong && (isDebouncing || isFetching);

  return {
    results: data,
    isSearching,
    isTooLong,
    isCoordinates: !isTooLong && parseCoordinates(query) !== null,
    error: isSearching ? null : error,
    refetch,
  };
}
