/** A position in a list ordered by a date, then by document id. It survives JSON. */
export interface Cursor {
  timeMs: number;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}
