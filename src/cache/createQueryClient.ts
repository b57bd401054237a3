import {QueryClient} from '@tanstack/react-query';
import {getErrorReason} from '@/utils/errors/readError';
import {PERSISTED_QUERY_SCHEMAS} from './persistedQueries';
import {shareUnchangedData} from './shareUnchangedData';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && getErrorReason(error) === 'unreachable',
        structuralSharing: shareUnchangedData,
      },
      // An action fails at once when offline; it never runs later, unasked.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  for (const queryName of Object.keys(PERSISTED_QUERY_SCHEMAS)) {
    queryClient.setQueryDefaults([queryName], {gcTime: Infinity});
  }
  return queryClient;
}
