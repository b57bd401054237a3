import type {Point} from '@sillage/domain/geo/point';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useDependencies} from '@/hooks/useDependencies';
import {useLocationRequest} from '@/hooks/useLocationRequest';
import {useProfile} from '@/hooks/useProfile';

const POSITION_KEY = ['groupOrigin'];

export interface GroupOrigin {
  /** The device's position if it is granted, else the home area. Null means all of France. */
  point: Point | null;
  isDevicePosition: boolean;
  isResolved: boolean;
  isLocating: boolean;
  requestPosition: () => void;
}

export function useGroupOrigin(): GroupOrigin {
  const {location} = useDependencies();
  const queryClient = useQueryClient();
  const {homeLat, homeLon} = useProfile();
  const {requestPosition, isLocating} = useLocationRequest();
  const {data: position, isPending} = useQuery({
    queryKey: POSITION_KEY,
    queryFn: async () =>
      (await location.getPermission()) === 'granted' ? location.getPosition('coarse') : null,
    networkMode: 'always',
  });
  const home = useMemo(
    () => (homeLat === null || homeLon === null ? null : {lat: homeLat, lon: homeLon}),
    [homeLat, homeLon],
  );

  async function storePosition(): Promise<void> {
    queryClient.setQueryData(POSITION_KEY, await requestPosition('coarse'));
  }

  return {
    point: position ?? home,
    isDevicePosition: Boolean(position),
    isResolved: !isPending,
    isLocating,
    requestPosition: () => void storePosition(),
  };
}
