import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@rovedesk/core';
import { run, type RunnerOptions } from 'graphile-worker';
import { openDatabase } from '../db/database';
import { collectMissedAlerts } from '../notifications/missedAlerts';
import { watchForAbandonedJobs } from './abandonedJobs';
import { closeResolved } from './closeResolved';
import type { JobContext, Sweep } from './context';
import { prune } from './prune';
import { workerOptions } from './tasks';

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

async function workUntilStopped(options: RunnerOptions, stopping: AbortSignal): Promise<void> {
  const runner = await run({
    ...options,
    concurrency: JOBS_AT_ONCE,
    parsedCronItems: [],
  });
  // It rejects only if the runner has just stopped by itself.
  const stop = (): void => void runner.stop().catch(() => {});
  if (stopping.aborted) stop();
  stopping.addEventListener('abort', stop);
  await runner.promise.finally(() => stopping.removeEventListener('abort', stop));
}

export interface RunningJobs {
  /** Lets the jobs in hand finish. */
  stop(): Promise<void>;
}

/** Runs jobs on connections of their own, so that a slow mail server takes none from a save. */
export function startJobs({
  databaseUrl,
  ...rest
}: Omit<JobContext, 'db'> & { databaseUrl: string }): RunningJobs {
  // One more listens for new jobs, and two serve the queue and the sweeps.
  const { db, pool, close } = openDatabase(databaseUrl, JOBS_AT_ONCE + 3);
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

  // graphile-worker gives up after a long outage, so it too is started again.
  const work: Sweep = () => workUntilStopped({ ...workerOptions(context), pgPool: pool }, signal);
  const loops = [
    { sweep: work, pauseMs: 1_000 },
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
