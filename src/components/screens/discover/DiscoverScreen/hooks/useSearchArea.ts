import type {SearchArea} from '@sillage/domain/discover/searchArea';
import type {RadiusKm} from '@sillage/domain/geo/areaKeys';
import {type Point, toPoint} from '@sillage/domain/geo/point';
import {REGIONS} from '@sillage/domain/geo/regions';
import {useAtom} from 'jotai';
import {useCommune} from '@/hooks/useCommune';
import {type DeviceState, useDeviceLocation} from '@/hooks/useDeviceLocation';
import {useProfile} from '@/hooks/useProfile';
import {type NamedPoint, type Origin, originAtom, radiusAtom, scopeAtom} from './discoverAtoms';

interface Centre {
  source: 'device' | 'home' | 'search';
  label: string | null;
  point: Point;
}

export interface AreaState {
  area: SearchArea;
  /** Null without a device position, a home or a searched address. */
  centre: Centre | null;
  /** What a card's distance is measured from. */
  referencePoint: Point | null;
  home: NamedPoint | null;
  device: DeviceState;
  selectOrigin: (origin: Origin) => void;
  selectDevice: () => Promise<void>;
  selectRadius: (radiusKm: RadiusKm) => void;
  selectRegion: (regionCode: string) => void;
  selectFrance: () => void;
}

function resolveCentre(
  origin: Origin,
  devicePoint: Point | null,
  home: NamedPoint | null,
): Centre | null {
  if (typeof origin === 'object') {
    return {source: 'search', ...origin};
  }
  const deviceCentre: Centre | null = devicePoint && {
    source: 'device',
    label: null,
    point: devicePoint,
  };
  const homeCentre: Centre | null = home && {source: 'home', ...home};
  return origin === 'home' ? (homeCentre ?? deviceCentre) : (deviceCentre ?? homeCentre);
}

/** Where Discover looks: the member's choice, then the device, then home, then all of France. */
export function useSearchArea(): AreaState {
  const {homeLat, homeLon, homeLabel} = useProfile();
  const device = useDeviceLocation();
  const [origin, setOrigin] = useAtom(originAtom);
  const [scope, setScope] = useAtom(scopeAtom);
  const [radiusKm, setRadiusKm] = useAtom(radiusAtom);

  const homePoint = toPoint(homeLat, homeLon);
  const home = homePoint && homeLabel !== null ? {label: homeLabel, point: homePoint} : null;
  const centre = resolveCentre(origin, device.centre, home);
  const commune = useCommune(centre?.label === null ? centre.point : null).data ?? null;

  function resolveArea(): SearchArea {
    if (scope === 'circle' && centre) {
      return {kind: 'circle', centre: centre.point, radiusKm};
    }
    const region = REGIONS.find(({code}) => typeof scope === 'object' && code === scope.regionCode);
    return region ? {kind: 'region', region} : {kind: 'france'};
  }

  function selectOrigin(nextOrigin: Origin): void {
    setOrigin(nextOrigin);
    setScope('circle');
  }

  async function selectDevice(): Promise<void> {
    if (await device.locateDevice()) {
      selectOrigin('device');
    }
  }

  function selectRadius(nextRadiusKm: RadiusKm): void {
    setRadiusKm(nextRadiusKm);
    setScope('circle');
  }

  const area = resolveArea();
  return {
    area,
    centre: centre && {...centre, label: centre.label ?? commune},
    referencePoint: area.kind === 'circle' ? area.centre : (device.centre ?? homePoint),
    home,
    device,
    selectOrigin,
    selectDevice,
    selectRadius,
    selectRegion: (regionCode) => setScope({regionCode}),
    selectFrance: () => setScope('france'),
  };
}
