import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@rovedesk/core';
import { openDatabase } from '../db/database';
import { collectMissedAlerts } from '../notifications/missedAlerts';
import { watchForAbandonedJobs } from './abandonedJobs';
import { closeResolved } from './closeResolved';
import type { JobContext, Sweep } from './context';
import { prune } from './prune';
import { createWorker } from './worker';

interface Routine {
  sweep: Sweep;
  pauseMs: number;
}

export const TIMED_WORK: Routine[] = [
  { sweep: collectMissedAlerts, pauseMs: 20_000 },
  { sweep: closeResolved, pauseMs: 30_000 },
  { sweep: prune, pauseMs: HOUR_MS },
];

const JOBS_AT_ONCE = 3;

interface RunningJobs {
  /** Lets the jobs in hand finish. */
  stop(): Promise<void>;
}

/** Runs jobs on connections of their own, so that a slow mail server takes none from a save. */
export function startJobs({
  databaseUrl,
  ...rest
}: Omit<JobContext, 'db'> & { databaseUrl: string }): RunningJobs {
  // A worker holds one for the queue and one for its job. The sweeps share the last.
  const { db, pool, close } = openDatabase(databaseUrl, 2 * JOBS_AT_ONCE + 1);
  const context = { ...rest, db };
  const stopper = new AbortController();
  const { signal } = stopper;

  async function repeat({ sweep, pauseMs }: Routine): Promise<void> {
    while (!signal.aborted) {
      await sweep(context, signal).catch(({ stack }: Error) =>
        context.log.error({ stack }, 'Background work failed and will be tried again'),
      );
      await sleep(pauseMs, undefined, { signal }).catch(() => {});
    }
  }

  const loops = [
    ...Array.from({ length: JOBS_AT_ONCE }, () => ({
      sweep: createWorker(context, pool, signal),
      pauseMs: 1_000,
    })),
    { sweep: watchForAbandonedJobs(), pauseMs: 3_000 },
    ...TIMED_WORK,
  ].map(repeat);

  return {
    async stop() {
      stopper.abort();
      await Promise.all(loops);
      await close();
    },
  };
}
