import {onlineManager} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useSyncExternalStore} from 'react';
import {failedListenerCountAtom} from '@/state/sessionAtoms';

/** False without a connection to the server, and while any listener has failed. */
export function useIsOnline(): boolean {
  const isConnected = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const failedListenerCount = useAtomValue(failedListenerCountAtom);
  return isConnected && failedListenerCount === 0;
}
