/** Returns the same item for the same `key`, on every device. */
export function pickByHash<Item>(items: readonly [Item, ...Item[]], key: string): Item {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) % 1_000_003;
  }
  return items[hash % items.length] ?? items[0];
}
