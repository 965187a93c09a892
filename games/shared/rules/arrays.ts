export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Indexes `items` as if it repeated without end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`index=${index} is invalid for length=${items.length}`);
  }
  return item;
}
