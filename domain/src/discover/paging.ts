import {clamp} from 'es-toolkit';

import type {Activity} from '../activities/activity';
import {createCursor, type Cursor, type Page} from '../page';
import {
  type ActivityQuery,
  type ActivitySearch,
  buildActivityQuery,
  matchesSearch,
} from './activitySearch';

export type ActivityPage = Page<Activity>;

/** Reads up to `limit` results of `query` after `cursor`, ordered by `startAt`, then by id. */
export type ReadBatch = (
  query: ActivityQuery,
  cursor: Cursor | null,
  limit: number,
) => Promise<Activity[]>;

interface PagingPolicy {
  /** Reading stops once a page holds this many matches. */
  targetCount: number;
  maxItemCount: number;
  maxBatchSize: number;
  /** Caps the cost of a page when the device rejects most results. */
  maxReadCount: number;
}

const MIN_BATCH_SIZE = 10;

export const LIST_PAGING: PagingPolicy = {
  targetCount: 20,
  maxItemCount: Infinity,
  maxBatchSize: 40,
  maxReadCount: 200,
};

export const MAP_PAGING: PagingPolicy = {
  targetCount: 200,
  maxItemCount: 200,
  maxBatchSize: 240,
  maxReadCount: 600,
};

export interface PageRequest {
  search: ActivitySearch;
  now: Date;
  cursor: Cursor | null;
  policy: PagingPolicy;
}

function getCursorAfter(activities: Activity[]): Cursor | null {
  const last = activities.at(-1);
  return last ? createCursor(last.startAt, last.id) : null;
}

/** Sizes a batch for the missing matches, at the match rate observed so far. */
function getBatchSize(policy: PagingPolicy, matchCount: number, readCount: number): number {
  const estimate =
    matchCount === 0 ? Infinity : ((policy.targetCount - matchCount) * readCount) / matchCount;
  const batchSize = clamp(Math.ceil(estimate), MIN_BATCH_SIZE, policy.maxBatchSize);
  return Math.min(batchSize, policy.maxReadCount - readCount);
}

export async function readActivityPage(
  readBatch: ReadBatch,
  {search, now, cursor, policy}: PageRequest,
): Promise<ActivityPage> {
  const query = buildActivityQuery(search, now);
  const matches: Activity[] = [];
  let nextCursor = cursor;
  let readCount = 0;

  do {
    const batchSize = getBatchSize(policy, matches.length, readCount);
    const batch = await readBatch(query, nextCursor, batchSize);
    matches.push(...batch.filter((activity) => matchesSearch(activity, search)));
    nextCursor = batch.length < batchSize ? null : getCursorAfter(batch);
    readCount += batch.length;
  } while (nextCursor && matches.length < policy.targetCount && readCount < policy.maxReadCount);

  const items = matches.slice(0, policy.maxItemCount);
  return {items, nextCursor: items.length < matches.length ? getCursorAfter(items) : nextCursor};
}

/** True when a page of the list reached `maxReadCount` first: the member must ask for the next. */
export function isPageCapped({items, nextCursor}: ActivityPage): boolean {
  return nextCursor !== null && items.length < LIST_PAGING.targetCount;
}
