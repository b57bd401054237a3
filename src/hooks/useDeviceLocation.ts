import {hasMoved} from '@sillage/domain/discover/searchArea';
import {type Point, pointSchema} from '@sillage/domain/geo/point';
import {findTerritory} from '@sillage/domain/geo/territories';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeviceLocation} from '@/adapters/location/DeviceLocation';
import {createStoredAtom} from '@/state/storedValues';
import type {PermissionStatus} from '@/types/PermissionStatus';
import {useCommune} from './useCommune';
import {useDependencies} from './useDependencies';
import {useLocationRequest} from './useLocationRequest';
import {useToast} from './useToast';

const FIX_KEY = ['deviceFix'];

const deviceCentreAtom = createStoredAtom('member.deviceCentre', pointSchema.nullable(), null);

interface Fix {
  permission: PermissionStatus;
  position: Point | null;
}

export interface DeviceState {
  permission: PermissionStatus | undefined;
  /** The latest fix. */
  position: Point | null;
  /** The stored position that searches use. Null without permission, and outside France. */
  centre: Point | null;
  isAbroad: boolean;
  isLocating: boolean;
  /** Asks for the permission if needed. Resolves to whether the device is located in France. */
  locateDevice: () => Promise<boolean>;
}

async function readFix(location: DeviceLocation): Promise<Fix> {
  const permission = await location.getPermission();
  if (permission !== 'granted') {
    return {permission, position: null};
  }
  const [, position] = await attemptAsync(() => location.getPosition('coarse'));
  return {permission, position};
}

/** Follows the device without ever prompting, and without making the first results wait. */
export function useDeviceLocation(): DeviceState {
  const {t} = useTranslation();
  const {location} = useDependencies();
  const queryClient = useQueryClient();
  const toast = useToast();
  const {requestPosition, isLocating} = useLocationRequest();
  const [centre, setCentre] = useAtom(deviceCentreAtom);
  const {data: fix} = useQuery({
    queryKey: FIX_KEY,
    queryFn: () => readFix(location),
    networkMode: 'always',
    staleTime: 0,
  });

  const position = fix?.position ?? null;
  const newCentre = position && hasMoved(centre, position) ? position : null;
  // The lookup pauses while offline, so the centre stays where its results are cached.
  const canMove = useCommune(newCentre).isFetched || centre === null;
  const isRevoked = centre !== null && fix !== undefined && fix.permission !== 'granted';
  const commune = useCommune(centre).data;
  const isAbroad = centre !== null && (findTerritory(centre) === null || commune === null);

  useEffect(() => {
    if (isRevoked) {
      setCentre(null);
    } else if (newCentre && canMove) {
      setCentre(newCentre);
    }
  }, [isRevoked, newCentre, canMove, setCentre]);

  async function locateDevice(): Promise<boolean> {
    const requestedPosition = await requestPosition('coarse');
    if (!requestedPosition) {
      return false;
    }
    queryClient.setQueryData<Fix>(FIX_KEY, {permission: 'granted', position: requestedPosition});
    const isInFrance = hasMoved(centre, requestedPosition)
      ? findTerritory(requestedPosition) !== null
      : !isAbroad;
    if (!isInFrance) {
      toast.showInfo(t('discover.location.abroad'));
    }
    return isInFrance;
  }

  return {
    permission: fix?.permission,
    position,
    centre: isAbroad ? null : centre,
    isAbroad,
    isLocating,
    locateDevice,
  };
}
