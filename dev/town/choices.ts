/** Goes round the list. */
export const nth = <Item>(items: readonly Item[], n: number) => items[n % items.length]!;

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** From 0 to 1, evenly scattered over successive `n`. The town is the same at every start. */
export const spread = (n: number) => ((n + 1) * GOLDEN_RATIO) % 1;
