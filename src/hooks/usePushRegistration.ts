import {focusManager} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {useDependencies} from './useDependencies';
import {useIsOnline} from './useIsOnline';
import {useProfile} from './useProfile';

/** Keeps this device's token on the profile. The next foreground or reconnection retries. */
export function usePushRegistration(): void {
  const {notificationService, push} = useDependencies();
  const {pushId} = useProfile();
  const isOnline = useIsOnline();

  // Not on a change of `pushId`: two phones of one member would take it from each other forever.
  const registerDevice = useEffectEvent(() => {
    void attemptAsync(() => notificationService.registerDevice(pushId));
  });

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    registerDevice();
    return focusManager.subscribe((isFocused) => isFocused && registerDevice());
  }, [isOnline]);

  useEffect(
    () =>
      push.watchToken((token) => void attemptAsync(() => notificationService.registerToken(token))),
    [notificationService, push],
  );
}
