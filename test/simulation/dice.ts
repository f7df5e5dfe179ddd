import fc from 'fast-check';

const BATCH = 4096;

/** Seeded choices. Each phone has its own, so that one phone's timing doesn't shift another's. */
export function createDice(seed: number) {
  let rolls: number[] = [];
  let batches = 0;

  function roll() {
    if (rolls.length === 0) {
      const options = { seed: seed * 100_003 + batches++, numRuns: BATCH, unbiased: true };
      rolls = fc.sample(fc.nat(2 ** 30 - 1), options);
    }
    return rolls.pop()! / 2 ** 30;
  }

  const below = (limit: number) => Math.floor(roll() * limit);
  return {
    below,
    chance: (probability: number) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
export type Dice = ReturnType<typeof createDice>;
