import {attemptAsync} from 'es-toolkit';
import {useAtom, useSetAtom} from 'jotai';
import {type ReactNode, useEffect, useState} from 'react';
import {useDependencies} from '@/hooks/useDependencies';
import {userIdAtom} from '@/state/sessionAtoms';
import {loadStoredValuesAtom} from '@/state/storedValues';

/** Loads the stored session and settings, then keeps the session in step with Firebase Auth. */
export function SessionProvider({children}: {children: ReactNode}): ReactNode {
  const {authService, linkService, shareSheet} = useDependencies();
  const loadStoredValues = useSetAtom(loadStoredValuesAtom);
  const [userId, setUserId] = useAtom(userIdAtom);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadStoredValues().finally(() => setIsLoaded(true));
  }, [loadStoredValues]);

  useEffect(
    () => (isLoaded ? authService.watchUserId(setUserId) : undefined),
    [authService, isLoaded, setUserId],
  );

  // Also covers a session that Auth ends, such as that of an account deleted on another phone.
  useEffect(() => {
    if (isLoaded && userId === null) {
      void attemptAsync(() => shareSheet.eraseSharedFiles());
    }
  }, [isLoaded, shareSheet, userId]);

  useEffect(() => linkService.collectLinks(), [linkService]);

  return isLoaded ? children : null;
}
