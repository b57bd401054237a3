import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import type {ConfirmationOptions} from '@/components/providers/ConfirmationProvider/ConfirmationContext';
import {useConfirmation} from './useConfirmation';
import {useOnlineGuard} from './useOnlineGuard';
import {useShowError} from './useShowError';
import {useToast} from './useToast';

export interface ActionOptions<Input, Result> {
  perform: (input: Input) => Promise<Result>;
  /** Makes the action ask first. Offline, it is refused before the question. */
  getConfirmation?: (input: Input) => ConfirmationOptions;
  successMessage?: string;
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default, which shows the error's cause in a toast. */
  onError?: (error: Error, input: Input) => void;
}

export interface Action<Input = void> {
  run: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

/** A write: refused with a toast while offline, and run once however often it is tapped. */
export function useAction<Input = void, Result = void>({
  perform,
  getConfirmation,
  successMessage,
  onSuccess,
  onError,
}: ActionOptions<Input, Result>): Action<Input> {
  const toast = useToast();
  const showError = useShowError();
  const requestConfirmation = useConfirmation();
  const checkOnline = useOnlineGuard();
  // `isPending` changes only at the next render, which a second tap can precede.
  const isRunning = useRef(false);

  const {mutate, isPending, error} = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess(result, input) {
      if (successMessage) {
        toast.showSuccess(successMessage);
      }
      onSuccess?.(result, input);
    },
    onError: onError ?? showError,
    onSettled() {
      isRunning.current = false;
    },
  });

  function startMutation(input: Input): void {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate(input);
    }
  }

  function run(input: Input): void {
    if (isRunning.current || !checkOnline()) {
      return;
    }
    if (getConfirmation) {
      void requestConfirmation(getConfirmation(input)).then(
        (isConfirmed) => isConfirmed && startMutation(input),
      );
    } else {
      startMutation(input);
    }
  }

  return {run, isPending, error};
}
