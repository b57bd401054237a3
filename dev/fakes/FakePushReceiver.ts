import type {PushToken} from '@sillage/domain/notifications/pushToken';
import type {PushReceiver} from '@/adapters/push/PushReceiver';
import type {Unsubscribe} from '@/types/Observer';
import type {PermissionStatus} from '@/types/PermissionStatus';

function createToken(): PushToken {
  return {platform: 'ios', token: Math.random().toString(36).slice(2)};
}

export class FakePushReceiver implements PushReceiver {
  permission: PermissionStatus = 'granted';
  token = createToken();
  /** The path of the push whose tap launched the app. */
  launchPath: string | null = null;
  readonly suppressedPaths = new Set<string>();
  private tokenListener: ((token: PushToken) => void) | null = null;
  private tapListener: ((path: string) => void) | null = null;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.permission;
  }

  async getToken(): Promise<PushToken> {
    return this.token;
  }

  async deleteToken(): Promise<void> {
    this.token = createToken();
  }

  watchToken(listener: (token: PushToken) => void): Unsubscribe {
    this.tokenListener = listener;
    return () => {
      this.tokenListener = null;
    };
  }

  suppressPushes(path: string): Unsubscribe {
    this.suppressedPaths.add(path);
    return () => this.suppressedPaths.delete(path);
  }

  watchTaps(listener: (path: string) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.launchPath) {
      listener(this.launchPath);
    }
    return () => {
      this.tapListener = null;
    };
  }

  refreshToken(): void {
    this.token = createToken();
    this.tokenListener?.(this.token);
  }

  tapPush(path: string): void {
    this.tapListener?.(path);
  }
}
