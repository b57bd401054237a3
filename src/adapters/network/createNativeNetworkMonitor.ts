import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkMonitor} from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // NetInfo's own reachability probe polls a third party; the Firestore connection replaces it.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS sends no network event to a suspended app.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });
  return {
    watchConnection: (listener) =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
