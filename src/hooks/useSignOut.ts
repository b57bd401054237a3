import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getErrorReason} from '@/utils/errors/readError';
import type {Action} from './useAction';
import {useDependencies} from './useDependencies';
import {useToast} from './useToast';

/** Stops this device's pushes, then ends the session. Unlike other actions, it works offline. */
export function useSignOut(): Action {
  const {t} = useTranslation();
  const {authService, notificationService} = useDependencies();
  const toast = useToast();

  const {mutate, isPending, error} = useMutation({
    async mutationFn() {
      await notificationService.unregisterDevice();
      await authService.signOut();
    },
    onError: (failure) => toast.showError(t(`errors.${getErrorReason(failure)}`)),
  });

  return {run: () => mutate(), isPending, error};
}
