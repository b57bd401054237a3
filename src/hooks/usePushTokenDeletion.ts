import {attemptAsync} from 'es-toolkit';
import {useEffect} from 'react';
import {useDependencies} from './useDependencies';
import {useIsOnline} from './useIsOnline';

/** While signed out: stops the last account's pushes, even after a sign-out without a network. */
export function usePushTokenDeletion(): void {
  const {push} = useDependencies();
  const isOnline = useIsOnline();

  useEffect(() => {
    void attemptAsync(() => push.deleteToken());
  }, [isOnline, push]);
}
