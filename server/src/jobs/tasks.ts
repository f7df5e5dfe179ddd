import type { Task as WorkerTask } from 'graphile-worker';
import type { JobPayloads } from '../db/jobs';
import { deliverReply } from '../mail/deliverReply';
import { MailRefused } from '../mail/mailer';
import { reportUndelivered } from '../mail/reportUndelivered';
import { sendInvitation } from '../mail/sendInvitation';
import { sendMissedAlerts } from '../notifications/missedAlerts';
import { markAsRunning } from './abandonedJobs';
import type { JobContext, Task } from './context';

export function taskList(context: JobContext): Record<keyof JobPayloads, WorkerTask> {
  const { db, log } = context;

  function inTransaction<Name extends keyof JobPayloads>(task: Task<Name>): WorkerTask {
    return async (payload, { job }) => {
      try {
        await db.transaction().execute(async (trx) => {
          await markAsRunning(trx, job.id);
          await task({ ...context, db: trx }, payload as JobPayloads[Name], job.attempts);
        });
      } catch (error) {
        if (!(error instanceof MailRefused)) throw error;
        log.warn({ job: job.task_identifier, reason: error.message }, 'Mail refused');
      }
    };
  }

  return {
    mail_alerts: inTransaction<'mail_alerts'>(sendMissedAlerts),
    mail_invitation: inTransaction<'mail_invitation'>(sendInvitation),
    mail_reply: inTransaction<'mail_reply'>(deliverReply),
    mail_undelivered: inTransaction<'mail_undelivered'>(reportUndelivered),
  };
}
