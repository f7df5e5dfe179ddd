import { AUTO_CLOSE_AFTER_MS, timeAfter } from '@rovedesk/core';
import type { Db } from '../db/database';
import { writeTicketIn } from '../tickets/writeTicket';
import type { Sweep } from './context';

/** False when none is due. It skips a ticket that another process is closing or reopening. */
async function closeOne(trx: Db, now: string): Promise<boolean> {
  const due = await trx
    .selectFrom('tickets')
    .select('id')
    .where('status', '=', 'resolved')
    .where('resolvedAt', '<=', timeAfter(now, -AUTO_CLOSE_AFTER_MS))
    .orderBy('resolvedAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!due) return false;
  await writeTicketIn(trx, { ticketId: due.id, actor: null, command: { kind: 'close' } }, now);
  return true;
}

export const closeResolved: Sweep = async ({ db, clock }, stopping) => {
  let mayBeMore = true;
  while (mayBeMore && !stopping?.aborted) {
    mayBeMore = await db.transaction().execute((trx) => closeOne(trx, clock.now()));
  }
};
