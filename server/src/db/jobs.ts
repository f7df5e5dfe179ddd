import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';

/** Every job that a write can enqueue, with its payload. */
export interface JobPayloads {
  mail_alerts: { userId: string; notificationIds: string[] };
  mail_invitation: { userId: string };
  mail_reply: { commentId: string };
  mail_undelivered: { commentId: string };
}

export type Job = {
  [Name in keyof JobPayloads]: { name: Name; payload: JobPayloads[Name]; delayMs?: number };
}[keyof JobPayloads];

/** The call that enqueues a job, for a statement that also writes its cause. */
export function addJobCall({ name, payload, delayMs = 0 }: Job): RawBuilder<unknown> {
  return sql`graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
    run_at => now() + make_interval(secs => ${delayMs / 1000}))`;
}

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(db: Db, job: Job): Promise<void> {
  await sql`select from ${addJobCall(job)}`.execute(db);
}
