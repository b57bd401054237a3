import type {NetworkMonitor} from '@/adapters/network/NetworkMonitor';
import type {Unsubscribe} from '@/types/Observer';

export class FakeNetwork implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
