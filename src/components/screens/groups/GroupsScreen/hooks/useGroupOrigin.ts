import {type Point, toPoint} from '@sillage/domain/geo/point';
import {useMemo} from 'react';
import {useDeviceLocation} from '@/hooks/useDeviceLocation';
import {useProfile} from '@/hooks/useProfile';

export interface GroupOrigin {
  /** The device's position if it is granted and in France, else the home area, else null. */
  point: Point | null;
  isDevicePosition: boolean;
  isLocating: boolean;
  requestPosition: () => void;
}

export function useGroupOrigin(): GroupOrigin {
  const {homeLat, homeLon} = useProfile();
  const {centre, isLocating, locateDevice} = useDeviceLocation();
  const home = useMemo(() => toPoint(homeLat, homeLon), [homeLat, homeLon]);

  return {
    point: centre ?? home,
    isDevicePosition: centre !== null,
    isLocating,
    requestPosition: () => void locateDevice(),
  };
}
