import {hashKey, type QueryKey, skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent, useState} from 'react';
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

  const startListener = useEffectEvent(() =>
    subscribe({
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
    }),
  );

  useEffect(() => (isEnabled ? startListener() : undefined), [queryHash, isEnabled, attemptCount]);

  // A failed listener never recovers by itself. A refusal is final; anything else is retried.
  useEffect(() => {
    if (!error || getErrorReason(error) === 'not_allowed') {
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
