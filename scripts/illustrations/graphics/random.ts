import { createHash } from 'node:crypto';

export interface Random {
  getNumber(minimum: number, maximum: number): number;
  /** A number in -amplitude..amplitude. */
  getJitter(amplitude: number): number;
  getBoolean(probability?: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** The item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no item at index ${index}`);
  return item;
}

/** A linear congruential generator with the constants of Numerical Recipes. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  function getNumber(minimum: number, maximum: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  }

  return {
    getNumber,
    getJitter: (amplitude) => getNumber(-amplitude, amplitude),
    getBoolean: (probability = 0.5) => getNumber(0, 1) < probability,
    pickItem: (items) => getCyclicItem(items, Math.floor(getNumber(0, items.length))),
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: getNumber(0, 1) }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item),
  };
}
