import { afterAll, describe, expect, it } from 'vitest';
import { simulate } from './simulate';

// `npm run simulate` is the long run.
const SEEDS = Array.from({ length: Number(process.env.SIMULATED_SEEDS ?? 1) }, (_, n) => n + 1);
const ACTIONS_PER_SEED = 2_000;

describe('phones that work through faults', { timeout: 400_000 }, () => {
  const totals: Record<string, number> = {};
  afterAll(() => console.table(totals));

  it.each(SEEDS)(
    'apply each action once, in order, and keep a true copy (seed %i)',
    async (seed) => {
      const { faults, tally } = await simulate({ seed, actions: ACTIONS_PER_SEED });
      for (const [what, count] of Object.entries(tally)) totals[what] = (totals[what] ?? 0) + count;
      expect(faults).toEqual([]);
      expect(tally.applied).toBeGreaterThan(ACTIONS_PER_SEED / 2);
    },
  );

  it('are caught out once idempotency is switched off', async () => {
    const { faults } = await simulate({ seed: 1, actions: 600, idempotency: false });
    expect(faults).toContainEqual(expect.stringMatching(/more than once|yet was refused/));
  });
});
