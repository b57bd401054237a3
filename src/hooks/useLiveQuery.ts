import {hashKey, type QueryKey, skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {z} from 'zod';
import {failedListenerCountAtom} from '@/state/sessionAtoms';
import type {Observer, Unsubscribe} from '@/types/Observer';
import {getErrorReason} from '@/utils/errors/readError';

const RETRY_DELAY_MS = 5000;

interface LiveQueryOptions<Data> {
  /** The listener restarts when the key changes. */
  queryKey: QueryKey;
  subscribe: (observer: Observer<Data>) => Unsubscribe;
  /** A disabled query has no data, even if some is cached. */
  isEnabled?: boolean;
}

export interface LiveQuery<Data> {
  /** Undefined until the cache or the server provides it. */
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => void;
}

/** A refusal or an unreadable document: the server has answered, so the app is not offline. */
function isFinalError(error: Error): boolean {
  return error instanceof z.ZodError || getErrorReason(error) === 'not_allowed';
}

/** Feeds a query from a Firestore listener while the component is mounted. */
export function useLiveQuery<Data>({
  queryKey,
  subscribe,
  isEnabled = true,
}: LiveQueryOptions<Data>): LiveQuery<Data> {
  const queryClient = useQueryClient();
  const {data, dataUpdatedAt} = useQuery<Data>({queryKey, queryFn: skipToken});
  const setFailedListenerCount = useSetAtom(failedListenerCountAtom);
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<{queryHash: string; error: Error} | null>(null);
  const queryHash = hashKey(queryKey);
  const error = isEnabled && failure?.queryHash === queryHash ? failure.error : null;

  function startListener(): Unsubscribe {
    return subscribe({
      next(value) {
        queryClient.setQueryData<Data>(queryKey, () => value);
        setFailure(null);
      },
      error(listenerError) {
        if (getErrorReason(listenerError) === 'not_allowed') {
          void queryClient.resetQueries({queryKey, exact: true});
        }
        setFailure({queryHash, error: listenerError});
      },
    });
  }

  // Not useEffectEvent: React 19.2 never updates it in a memoised component, such as a recycled row.
  const startListenerRef = useRef(startListener);
  useLayoutEffect(() => {
    startListenerRef.current = startListener;
  });

  useEffect(
    () => (isEnabled ? startListenerRef.current() : undefined),
    [queryHash, isEnabled, attemptCount],
  );

  // A failed listener never recovers by itself. Unless its error is final, it is retried.
  useEffect(() => {
    if (!error || isFinalError(error)) {
      return undefined;
    }
    setFailedListenerCount((count) => count + 1);
    const timer = setTimeout(() => setAttemptCount((count) => count + 1), RETRY_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setFailedListenerCount((count) => count - 1);
    };
  }, [error, setFailedListenerCount]);

  return {
    data: isEnabled ? data : undefined,
    dataUpdatedAt,
    error,
    refetch: () => setAttemptCount((count) => count + 1),
  };
}
