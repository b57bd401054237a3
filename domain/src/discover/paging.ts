import type {Activity} from '../activities/activity';
import {
  type ActivityQuery,
  type ActivitySearch,
  buildActivityQuery,
  matchesSearch,
} from './activitySearch';

export interface ActivityCursor {
  timeMs: number;
  id: string;
}

export interface ActivityPage {
  items: Activity[];
  /** Null once the query has no more results. */
  nextCursor: ActivityCursor | null;
}

/** Reads up to `limit` results of `query` after `cursor`, ordered by `startAt`, then by id. */
export type ReadBatch = (
  query: ActivityQuery,
  cursor: ActivityCursor | null,
  limit: number,
) => Promise<Activity[]>;

interface PagingPolicy {
  /** Reading stops once a page holds this many matches. */
  targetCount: number;
  maxItemCount: number;
  batchSize: number;
  /** Caps the cost of a page when the device rejects most results. */
  maxBatchCount: number;
}

export const LIST_PAGING: PagingPolicy = {
  targetCount: 20,
  maxItemCount: Infinity,
  batchSize: 40,
  maxBatchCount: 5,
};

export const MAP_PAGING: PagingPolicy = {
  targetCount: 200,
  maxItemCount: 200,
  batchSize: 120,
  maxBatchCount: 5,
};

export interface PageRequest {
  search: ActivitySearch;
  now: Date;
  cursor: ActivityCursor | null;
  policy: PagingPolicy;
}

function getCursorAfter(activities: Activity[]): ActivityCursor | null {
  const last = activities.at(-1);
  return last ? {timeMs: last.startAt.getTime(), id: last.id} : null;
}

export async function readActivityPage(
  readBatch: ReadBatch,
  {search, now, cursor, policy}: PageRequest,
): Promise<ActivityPage> {
  const query = buildActivityQuery(search, now);
  const matches: Activity[] = [];
  let nextCursor = cursor;
  let batchCount = 0;

  do {
    const batch = await readBatch(query, nextCursor, policy.batchSize);
    matches.push(...batch.filter((activity) => matchesSearch(activity, search)));
    nextCursor = batch.length < policy.batchSize ? null : getCursorAfter(batch);
    batchCount += 1;
  } while (nextCursor && matches.length < policy.targetCount && batchCount < policy.maxBatchCount);

  const items = matches.slice(0, policy.maxItemCount);
  return {items, nextCursor: items.length < matches.length ? getCursorAfter(items) : nextCursor};
}

/** True when a page of the list reached `maxBatchCount` first: the member must ask for the next. */
export function isPageCapped({items, nextCursor}: ActivityPage): boolean {
  return nextCursor !== null && items.length < LIST_PAGING.targetCount;
}
