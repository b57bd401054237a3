import {doc, onSnapshot} from 'firebase/firestore';
import {AppState} from 'react-native';
import type {NetworkMonitor} from '@/adapters/network/NetworkMonitor';
import type {Unsubscribe} from '@/types/Observer';
import type {FirebaseClient} from '../FirebaseClient/FirebaseClient';

export class ConnectionService {
  constructor(
    private readonly firebase: FirebaseClient,
    private readonly network: NetworkMonitor,
  ) {}

  /** Online means that the device has a network and, once signed in, that Firestore answers. */
  watchOnlineState(userId: string | null, listener: (isOnline: boolean) => void): Unsubscribe {
    let isDeviceConnected = true;
    let isServerReachable = true;
    const reportState = (): void => listener(isDeviceConnected && isServerReachable);

    const unsubscribeFromNetwork = this.network.watchConnection((isConnected) => {
      isDeviceConnected = isConnected;
      // The SDK has no network monitor on a phone, and would back off for up to a minute.
      this.firebase.setNetworkEnabled(isConnected);
      reportState();
    });
    if (userId === null) {
      return unsubscribeFromNetwork;
    }

    const unsubscribeFromServer = onSnapshot(
      doc(this.firebase.firestore, 'users', userId),
      {includeMetadataChanges: true},
      ({metadata}) => {
        isServerReachable = !metadata.fromCache;
        reportState();
      },
      () => {
        // A refusal is an answer. The profile's own listener shows the error.
        isServerReachable = true;
        reportState();
      },
    );
    const subscription = AppState.addEventListener('change', (state) => {
      // Retries fail while the system blocks a background app; a restart resets their backoff.
      if (state === 'active' && isDeviceConnected && !isServerReachable) {
        this.firebase.setNetworkEnabled(false);
        this.firebase.setNetworkEnabled(true);
      }
    });
    return () => {
      subscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromServer();
    };
  }
}
