import {attemptAsync} from 'es-toolkit';
import {useEffect} from 'react';
import {useDependencies} from './useDependencies';
import {useOnlineForegroundEffect} from './useOnlineForegroundEffect';
import {useProfile} from './useProfile';

/** Keeps this device's token on the profile. The next foreground or reconnection retries. */
export function usePushRegistration(): void {
  const {notificationService, push} = useDependencies();
  const {pushId} = useProfile();

  // Not on a change of `pushId`: two phones of one member would take it from each other forever.
  useOnlineForegroundEffect(() => {
    void attemptAsync(() => notificationService.registerDevice(pushId));
  });

  useEffect(
    () =>
      push.watchToken((token) => void attemptAsync(() => notificationService.registerToken(token))),
    [notificationService, push],
  );
}
