import {useMutation} from '@tanstack/react-query';
import type {Action} from './useAction';
import {useDependencies} from './useDependencies';
import {useShowError} from './useShowError';

/** Stops this device's pushes, then ends the session. Unlike other actions, it works offline. */
export function useSignOut(): Action {
  const {authService, notificationService} = useDependencies();
  const showError = useShowError();

  const {mutate, isPending, error} = useMutation({
    async mutationFn() {
      await notificationService.unregisterDevice();
      await authService.signOut();
    },
    onError: showError,
  });

  return {run: () => mutate(), isPending, error};
}
