/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type RandomSource = () => number;

/** A 32-bit linear congruential generator: the same `seed` gives the same sequence everywhere. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Fisher-Yates shuffle. */
export function shuffleInPlace<Item>(items: Item[], getRandom: RandomSource): void {
  for (let index = items.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(getRandom() * (index + 1));
    [items[index], items[otherIndex]] = [items[otherIndex]!, items[index]!];
  }
}
