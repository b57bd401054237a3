import type {PushToken} from '@sillage/domain/notifications/pushToken';
import type {Unsubscribe} from '@/types/Observer';
import type {PermissionStatus} from '@/types/PermissionStatus';

export interface PushReceiver {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getToken(): Promise<PushToken>;
  /** Invalidates the device's token and clears its delivered notifications. */
  deleteToken(): Promise<void>;
  /** Reports each change of the token. */
  watchToken(listener: (token: PushToken) => void): Unsubscribe;
  /** Hides the pushes that lead to `path` while the app is in the foreground. */
  suppressPushes(path: string): Unsubscribe;
  /** Reports the in-app path of each tapped push, including the one that launched the app. */
  watchTaps(listener: (path: string) => void): Unsubscribe;
}
