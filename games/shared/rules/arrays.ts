export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Indexes `items` modulo its length. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`index=${index} is invalid for length=${items.length}`);
  }
  return item;
}
