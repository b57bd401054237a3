import type {Cursor, Page} from '@sillage/domain/page';
import {type QueryStartAtConstraint, startAfter} from 'firebase/firestore';

/** No constraint for the first page, whose `cursor` is null. */
export function startAfterCursor(cursor: Cursor | null): QueryStartAtConstraint[] {
  return cursor ? [startAfter(new Date(cursor.timeMs), cursor.id)] : [];
}

/** A page with fewer than `pageSize` items is the last. */
export function createPage<Item, PageCursor>(
  items: Item[],
  pageSize: number,
  getCursor: (lastItem: Item) => PageCursor,
): Page<Item, PageCursor> {
  const lastItem = items[pageSize - 1];
  return {items, nextCursor: lastItem ? getCursor(lastItem) : null};
}
