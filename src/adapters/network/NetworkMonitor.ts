import type {Unsubscribe} from '@/types/Observer';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}
