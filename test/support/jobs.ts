import { TIMED_WORK } from '@rovedesk/server/jobs/runner';
import { createWorker } from '@rovedesk/server/jobs/worker';
import { sql } from 'kysely';
import type { TestServer } from './server';

export const PUBLIC_URL = 'https://help.harbour.example';

/** Does what is due by the server's clock, and gives every waiting job its next try at once. */
export async function runDueJobs({ services, database, app }: TestServer) {
  const context = { ...services, publicUrl: PUBLIC_URL, log: app.log };
  for (const { sweep } of TIMED_WORK) await sweep(context);
  await sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where run_at > now()), run_at => now())`.execute(
    database.db,
  );
  await createWorker(context, database.pool)();
}
