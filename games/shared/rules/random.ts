/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Returns undefined when `items` is empty. */
export function pickRandomItem<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item | undefined {
  return items[Math.floor(random() * items.length)];
}
