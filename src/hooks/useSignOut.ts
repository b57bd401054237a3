import {useMutation} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import type {Action} from './useAction';
import {useDependencies} from './useDependencies';
import {useShowError} from './useShowError';

/**
 * Stops this device's pushes, erases the data exports, then ends the session. Unlike other
 * actions, it works offline.
 */
export function useSignOut(): Action {
  const {authService, notificationService, shareSheet} = useDependencies();
  const showError = useShowError();

  const {mutate, isPending, error} = useMutation({
    async mutationFn() {
      await notificationService.unregisterDevice();
      // A file system error must not keep the member signed in.
      await attemptAsync(() => shareSheet.eraseSharedFiles());
      await authService.signOut();
    },
    onError: showError,
  });

  return {run: () => mutate(), isPending, error};
}
