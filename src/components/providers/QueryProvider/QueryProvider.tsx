import {
  focusManager,
  IsRestoringProvider,
  onlineManager,
  type QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {type ReactElement, type ReactNode, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {createQueryClient} from '@/cache/createQueryClient';
import {eraseOfflineCache, openOfflineCache} from '@/cache/offlineCache';
import {useDependencies} from '@/hooks/useDependencies';
import {userIdAtom} from '@/state/sessionAtoms';

/** Gives each member a QueryClient of their own, backed by the offline cache. */
export function QueryProvider({children}: {children: ReactNode}): ReactElement {
  const {connectionService} = useDependencies();
  const userId = useAtomValue(userIdAtom);
  const session = useMemo(() => ({userId, queryClient: createQueryClient()}), [userId]);
  const [restoredClient, setRestoredClient] = useState<QueryClient | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const preparation =
      session.userId === null
        ? eraseOfflineCache()
        : openOfflineCache(session.queryClient, session.userId, controller.signal);
    void preparation.finally(() => {
      if (!controller.signal.aborted) {
        setRestoredClient(session.queryClient);
      }
    });
    return () => {
      controller.abort();
      session.queryClient.clear();
    };
  }, [session]);

  useEffect(
    () =>
      connectionService.watchOnlineState(userId, (isOnline) => onlineManager.setOnline(isOnline)),
    [connectionService, userId],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={session.queryClient}>
      <IsRestoringProvider value={restoredClient !== session.queryClient}>
        {children}
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}
