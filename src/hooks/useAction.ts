import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorReason} from '@/utils/errors/readError';
import {useOnlineGuard} from './useOnlineGuard';
import {useToast} from './useToast';

interface ActionOptions<Input, Result> {
  perform: (input: Input) => Promise<Result>;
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
  successMessage,
  onSuccess,
  onError,
}: ActionOptions<Input, Result>): Action<Input> {
  const {t} = useTranslation();
  const toast = useToast();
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
    onError: onError ?? ((failure) => toast.showError(t(`errors.${getErrorReason(failure)}`))),
    onSettled() {
      isRunning.current = false;
    },
  });

  function run(input: Input): void {
    if (!isRunning.current && checkOnline()) {
      isRunning.current = true;
      mutate(input);
    }
  }

  return {run, isPending, error};
}
