import type {DehydratedState} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';
import {hashKey} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {z} from 'zod';
import {PERSISTED_QUERY_SCHEMAS} from './persistedQueries';

/** In UTF-16 units. Android cannot read an AsyncStorage value above 2 MB. */
export const MAX_CACHE_LENGTH = 600_000;

const entrySchema = z.object({
  queryKey: z.tuple([z.string()], z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
const cacheSchema = z.object({
  buster: z.string(),
  timestamp: z.number(),
  entries: z.array(entrySchema),
});

type DehydratedQuery = DehydratedState['queries'][number];

function getPriority({queryKey}: DehydratedQuery): number {
  return Object.keys(PERSISTED_QUERY_SCHEMAS).indexOf(String(queryKey[0]));
}

export function serializeCache({buster, timestamp, clientState}: PersistedClient): string {
  const entries = [];
  let cacheLength = 0;
  for (const {queryKey, state} of sortBy(clientState.queries, [
    getPriority,
    (query) => -query.state.dataUpdatedAt,
  ])) {
    const entry = {queryKey, data: state.data, updatedAt: state.dataUpdatedAt};
    const entryLength = JSON.stringify(entry).length;
    if (cacheLength + entryLength <= MAX_CACHE_LENGTH) {
      entries.push(entry);
      cacheLength += entryLength;
    }
  }
  return JSON.stringify({buster, timestamp, entries});
}

function restoreQuery({queryKey, data, updatedAt}: z.infer<typeof entrySchema>): DehydratedQuery[] {
  const result = PERSISTED_QUERY_SCHEMAS[queryKey[0]]?.safeParse(data);
  if (!result?.success) {
    return [];
  }
  const state: DehydratedQuery['state'] = {
    data: result.data,
    dataUpdatedAt: updatedAt,
    dataUpdateCount: 1,
    error: null,
    errorUpdatedAt: 0,
    errorUpdateCount: 0,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
    fetchStatus: 'idle',
    isInvalidated: true,
    status: 'success',
  };
  return [{queryKey, queryHash: hashKey(queryKey), dehydratedAt: updatedAt, state}];
}

/** Throws on a corrupt cache, and drops each entry that no longer matches its schema. */
export function deserializeCache(json: string): PersistedClient {
  const {buster, timestamp, entries} = cacheSchema.parse(JSON.parse(json));
  return {buster, timestamp, clientState: {mutations: [], queries: entries.flatMap(restoreQuery)}};
}
