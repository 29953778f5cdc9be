export interface Random {
  /** An integer from 0 to `bound - 1`. */
  nextInt(bound: number): number;
  pickItem<T>(items: readonly T[]): T;
}

/** A seeded Park-Miller generator, so a scenario is the same on every load. */
export function createRandom(seed: number): Random {
  let state = seed;
  function nextInt(bound: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * bound);
  }
  function pickItem<T>(items: readonly T[]): T {
    const item = items[nextInt(items.length)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }
  return { nextInt, pickItem };
}
