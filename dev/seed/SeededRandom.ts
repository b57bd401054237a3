const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: one seed always gives the same demo data. */
export class SeededRandom {
  constructor(private state: number) {}

  /** In [0, 1). */
  getFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Both bounds are included. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.getInteger(0, items.length - 1));
  }
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`items is empty, so index ${index} has no item`);
  }
  return item;
}
