import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query, QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {milliseconds} from 'date-fns';
import {attemptAsync} from 'es-toolkit';
import {deserializeCache, serializeCache} from './cacheFormat';
import {PERSISTED_QUERY_SCHEMAS} from './persistedQueries';

const STORAGE_KEY = 'sillage.cache';
const FORMAT_VERSION = 1;
const MAX_AGE_MS = milliseconds({days: 30});

function shouldPersistQuery({queryKey, state}: Query): boolean {
  return String(queryKey[0]) in PERSISTED_QUERY_SCHEMAS && state.data !== undefined;
}

/** Restores the member's queries, then saves each change until `signal` aborts. */
export async function openOfflineCache(
  queryClient: QueryClient,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Saves are throttled, and a late one must not rewrite the cache after sign-out.
      setItem: (key, value) => (signal.aborted ? undefined : AsyncStorage.setItem(key, value)),
    },
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
  const options = {queryClient, persister, buster: `${FORMAT_VERSION}:${userId}`};

  // A failed restore has already removed the cache, so the app starts empty.
  await attemptAsync(() => persistQueryClientRestore({...options, maxAge: MAX_AGE_MS}));
  if (!signal.aborted) {
    const dehydrateOptions = {shouldDehydrateQuery: shouldPersistQuery};
    signal.addEventListener('abort', persistQueryClientSubscribe({...options, dehydrateOptions}));
  }
}

export function eraseOfflineCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
