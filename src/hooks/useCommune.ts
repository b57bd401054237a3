import type {Point} from '@sillage/domain/geo/point';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDependencies} from './useDependencies';

/** The data is the commune's name, or null outside France. */
export function useCommune(point: Point | null): UseQueryResult<string | null> {
  const {addressService} = useDependencies();
  return useQuery({
    queryKey: ['commune', point?.lat, point?.lon],
    queryFn: point ? () => addressService.findCommune(point) : skipToken,
    staleTime: 'static',
  });
}
