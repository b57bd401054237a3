import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // NetInfo's own reachability probe polls a third party; the Firestore connection replaces it.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnection: (listener) =>
      NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
  };
}
