import type {ConfirmationOptions} from '@/components/providers/ConfirmationProvider/ConfirmationContext';
import {type Action, useAction} from '@/hooks/useAction';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';

interface ConfirmedActionOptions {
  confirmation: ConfirmationOptions;
  perform: () => Promise<void>;
  successMessage: string;
  onSuccess?: () => void;
}

/** A write that asks first. Offline, it is refused before the question. */
export function useConfirmedAction({confirmation, ...options}: ConfirmedActionOptions): Action {
  const requestConfirmation = useConfirmation();
  const checkOnline = useOnlineGuard();
  const action = useAction(options);

  async function confirmAndRun(): Promise<void> {
    if (checkOnline() && (await requestConfirmation(confirmation))) {
      action.run();
    }
  }

  return {...action, run: () => void confirmAndRun()};
}
