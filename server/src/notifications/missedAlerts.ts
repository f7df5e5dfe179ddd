import { MINUTE_MS, timeAfter } from '@rovedesk/core';
import { sql } from 'kysely';
import { USER_COLUMNS } from '../db/columns';
import { enqueueJob, type JobPayloads } from '../db/jobs';
import type { Sweep, Task } from '../jobs/context';
import { messageIdFor, ticketLink } from '../mail/references';
import { inSightOf } from './inbox';

const MISSED_AFTER_MS = 2 * MINUTE_MS;
const UNSEEN = sql<boolean>`not read and not shown`;

/** Gives each user's missed alerts to one job. Marking them keeps other processes off them. */
export const collectMissedAlerts: Sweep = ({ db, clock }) =>
  db.transaction().execute(async (trx) => {
    const { rows } = await sql<JobPayloads['mail_alerts']>`
      with missed as (
        update notifications set emailed = true
        where id = any(array(select id from notifications
          where ${UNSEEN} and not emailed
            and "createdAt" <= ${timeAfter(clock.now(), -MISSED_AFTER_MS)}
          for update skip locked))
        returning id, "userId")
      select "userId", json_agg(id) as "notificationIds" from missed group by 1`.execute(trx);
    for (const payload of rows) await enqueueJob(trx, { name: 'mail_alerts', payload });
  });

export const sendMissedAlerts: Task<'mail_alerts'> = async (context, payload) => {
  const { db, mailer, publicUrl } = context;
  const user = await db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', payload.userId)
    .executeTakeFirstOrThrow();
  if (!user.active || !user.notifyByEmail) return;

  const alerts = await db
    .selectFrom('notifications')
    .select(['text', 'ticketId'])
    .where(sql<boolean>`id = any(${payload.notificationIds}) and ${UNSEEN}`)
    .where(inSightOf(user))
    .orderBy('position')
    .execute();
  const [first, ...others] = alerts;
  if (!first) return;

  const links = alerts.map(({ text, ticketId }) => `${text}\n${ticketLink(ticketId, publicUrl)}`);
  await mailer.send({
    to: user.email,
    messageId: messageIdFor(`alerts.${payload.notificationIds[0]}`, publicUrl),
    subject: others.length > 0 ? `${first.text} (and ${others.length} more)` : first.text,
    text:
      `${links.join('\n\n')}\n\n` +
      "Rovedesk e-mails the alerts that don't reach your phone. You can turn this off in Settings.\n",
  });
};
