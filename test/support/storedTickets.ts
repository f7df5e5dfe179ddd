import { randomUUID } from 'node:crypto';
import { ticketSearchText, type Ticket } from '@rovedesk/core';
import type { Db } from '@rovedesk/server/db/database';
import { sql } from 'kysely';

/** Writes variants of a ticket straight to the database, in any state and by the thousand. */
export async function storeVariants(db: Db, model: Ticket, variants: Partial<Ticket>[]) {
  const { nextTicketNumber } = await db
    .updateTable('helpdesks')
    .set((eb) => ({ nextTicketNumber: eb('nextTicketNumber', '+', variants.length) }))
    .returning('nextTicketNumber')
    .executeTakeFirstOrThrow();
  const tickets = variants.map((variant, index): Ticket => {
    const number = nextTicketNumber - variants.length + index;
    const customerId = (variant.customer ?? model.customer).id;
    return { ...model, ...variant, id: randomUUID(), number, customerId };
  });
  const rows = tickets.map((ticket) => ({
    ...ticket,
    searchText: ticketSearchText(ticket),
    declaredAttachmentIds: [],
  }));
  await sql`insert into tickets
    select * from json_populate_recordset(null::tickets, ${JSON.stringify(rows)})`.execute(db);
  return tickets;
}
