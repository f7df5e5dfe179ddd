import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Sweep } from './context';

// graphile-worker leaves a killed process's jobs taken for four hours. So a running job also holds
// an advisory lock, which ends with its connection: a job that is taken without one is abandoned.

export async function markAsRunning(trx: Db, jobId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('job'), hashtext(${jobId}))`.execute(trx);
}

export function watchForAbandonedJobs(): Sweep {
  let suspects = new Set<string>();

  return async ({ db }) => {
    const { rows } = await sql<{ attempt: string; takenBy: string }>`
      with taken as materialized (
        select id, attempts, locked_by from graphile_worker.jobs where locked_by is not null)
      select id || '/' || attempts as attempt, locked_by as "takenBy" from taken
      where pg_try_advisory_xact_lock_shared(hashtext('job'), hashtext(id::text))`.execute(db);

    // Seen only once, a job may be just starting or finishing.
    const lost = rows.filter(({ attempt }) => suspects.has(attempt)).map(({ takenBy }) => takenBy);
    suspects = new Set(rows.map(({ attempt }) => attempt));
    if (lost.length > 0)
      await sql`select graphile_worker.force_unlock_workers(${lost})`.execute(db);
  };
}
