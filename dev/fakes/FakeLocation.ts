import type {Point} from '@sillage/domain/geo/point';
import type {DeviceLocation} from '@/adapters/location/DeviceLocation';
import type {PermissionStatus} from '@/types/PermissionStatus';

export class FakeLocation implements DeviceLocation {
  permission: PermissionStatus = 'denied';
  position: Point | null = null;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.permission;
  }

  async getPosition(): Promise<Point> {
    if (!this.position) {
      throw new Error('FakeLocation has no position');
    }
    return this.position;
  }
}
