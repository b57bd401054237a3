import type {PermissionResponse} from 'expo';
import type {PermissionStatus} from '@/types/PermissionStatus';

export function toPermissionStatus({granted, canAskAgain}: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
