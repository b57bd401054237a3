/** A position in a list ordered by a date, then by document id. It survives JSON. */
export interface Cursor {
  timeMs: number;
  id: string;
}

export interface Page<Item, PageCursor = Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export function createCursor(date: Date, id: string): Cursor {
  return {timeMs: date.getTime(), id};
}
