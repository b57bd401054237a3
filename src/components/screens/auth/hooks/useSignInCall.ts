import type {ErrorReason} from '@sillage/domain/callables/refusal';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {getErrorReason} from '@/utils/errors/readError';

const SLOW_CALL_DELAY_MS = 6000;

export interface SignInCall<Input> {
  run: (input: Input) => void;
  reset: () => void;
  isPending: boolean;
  /** While true, `run` starts another call, whose outcome replaces the first one's. */
  isSlow: boolean;
  errorReason: ErrorReason | null;
}

/** Unlike `useAction`, it can be retried while pending, and leaves its error to the screen. */
export function useSignInCall<Input = void>(
  perform: (input: Input) => Promise<void>,
  onSuccess?: (input: Input) => void,
): SignInCall<Input> {
  const {mutate, reset, isPending, submittedAt, error} = useMutation({mutationFn: perform});
  const [slowCallSubmittedAt, setSlowCallSubmittedAt] = useState<number | null>(null);
  const isSlow = isPending && slowCallSubmittedAt === submittedAt;
  // `isPending` changes only at the next render, which a second tap can precede.
  const isLocked = useRef(false);

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => {
      isLocked.current = false;
      setSlowCallSubmittedAt(submittedAt);
    }, SLOW_CALL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending, submittedAt]);

  return {
    run(input) {
      if (!isLocked.current) {
        isLocked.current = true;
        mutate(input, {
          onSuccess: () => onSuccess?.(input),
          onSettled() {
            isLocked.current = false;
          },
        });
      }
    },
    reset() {
      isLocked.current = false;
      reset();
    },
    isPending,
    isSlow,
    errorReason: error && getErrorReason(error),
  };
}
