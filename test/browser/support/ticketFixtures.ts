import type { Ticket, TicketDetail } from '@rovedesk/core';
import { test as base, expect } from './fixtures';
import { button } from './steps';

interface Fixtures {
  ticket: Ticket;
  /** The ticket as the server has it now. */
  saved: () => Promise<TicketDetail>;
}

/** `page` is Ann's phone, with a ticket of her own open. */
export const test = base.extend<Fixtures>({
  ticket: async ({ team }, provide) => provide(await team.addTicket({ assigneeId: team.ann.id })),
  saved: ({ server, team, ticket }, provide) =>
    provide(() => server.as(team.admin).get(`/tickets/${ticket.id}`)),
  async page({ team, ticket, openApp }, provide) {
    const page = await openApp(team.ann);
    await button(page, new RegExp(ticket.subject)).click();
    await provide(page);
  },
});

export { expect };
