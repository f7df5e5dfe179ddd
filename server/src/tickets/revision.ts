import type { Db } from '../db/database';

/**
 * Tells phones that a ticket's timeline changed, without counting as an update. It locks the
 * ticket, and returns the new revision, or undefined if the ticket has been deleted.
 */
export async function raiseRevision(trx: Db, ticketId: string): Promise<number | undefined> {
  const raised = await trx
    .updateTable('tickets')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', ticketId)
    .returning('revision')
    .executeTakeFirst();
  return raised?.revision;
}
