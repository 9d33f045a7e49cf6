export interface Random {
  /** A whole number from 0 up to, and without, the limit. */
  below(limit: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** The Park-Miller generator. */
export function seeded(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  const below = (limit: number) => {
    state = (state * 48271) % modulus;
    return Math.floor((state / modulus) * limit);
  };
  return {below, pick: items => items[below(items.length)]!};
}
