import { EventEmitter } from 'node:events';
import { Logger, runTaskListOnce, type RunOnceOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { JobContext } from './context';
import { taskList } from './tasks';

/**
 * Returns a function that runs jobs, one at a time, until none is due. It is polled, because
 * graphile-worker's own listening mode can end the process when its connections are cut.
 */
export function createWorker(
  context: JobContext,
  pool: pg.Pool,
  stopping?: AbortSignal,
): () => Promise<void> {
  const tasks = taskList(context);
  const events = new EventEmitter() as WorkerEvents;
  let options: RunOnceOptions = {
    events,
    noHandleSignals: true,
    // Unbatched, a result that can't be saved becomes an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') context.log.warn(message);
    }),
  };
  // Each options object is cached for good, with its first query's result even if that failed.
  events.on('worker:getJob:error', () => (options = { ...options }));
  events.on('job:complete', ({ worker }) => stopping?.aborted && worker.release());

  return async () => {
    const client = await pool.connect();
    try {
      await runTaskListOnce(options, tasks, client).promise;
    } finally {
      client.release();
    }
  };
}
