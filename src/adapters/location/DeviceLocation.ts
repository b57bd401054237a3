import type {Point} from '@sillage/domain/geo/point';
import type {PermissionStatus} from '@/types/PermissionStatus';

export interface DeviceLocation {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects without a timely fix. `coarse` accepts a recent position, which is immediate. */
  getPosition(accuracy: 'coarse' | 'precise'): Promise<Point>;
}
