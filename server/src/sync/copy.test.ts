import { LIMITS } from '@rovedesk/core';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { storeVariants } from '../../../test/support/storedTickets';
import { createTicket, syncPages } from '../../../test/support/tickets';

let server, team, ann, asAnn, model;
beforeEach(async () => {
  server = await createTestServer();
  team = await server.createHelpdesk();
  ann = await team.addUser();
  asAnn = server.as(ann);
  model = await createTicket(asAnn);
});
afterEach(() => server.close());

const store = (count, variant = {}) => storeVariants(server.db, model, Array(count).fill(variant));
const numbersOf = (tickets) => tickets.map((ticket) => ticket.number);
const byId = (tickets) => Object.fromEntries(tickets.map((ticket) => [ticket.id, ticket]));

test("a copy holds the user's own tickets, then other open ones, then resolved ones", async () => {
  const own = await store(260, { status: 'open', assigneeId: ann.id });
  const others = [model, ...(await store(300))];
  const resolved = await store(20, { status: 'resolved', assigneeId: ann.id });

  const { pages, tickets } = await syncPages(asAnn);

  expect(numbersOf(tickets)).toEqual(
    [own, others, resolved].flatMap((it) => numbersOf(it).reverse()),
  );
  expect(pages).toMatchObject([
    { reset: true, truncated: false, directory: { helpdesk: { id: ann.helpdeskId } } },
    { reset: false, directory: null },
    { reset: false, directory: null, hasMore: false },
  ]);
});

test("a copy stops at its limit, says so, and keeps the user's oldest own ticket", async () => {
  const [own] = await store(1, { status: 'open', assigneeId: ann.id });
  await store(LIMITS.savedTickets - 1);

  const { pages, tickets } = await syncPages(asAnn);

  expect(pages[0].truncated).toBe(true);
  expect(new Set(numbersOf(tickets)).size).toBe(LIMITS.savedTickets);
  expect(tickets[0]).toEqual(own);
});

test('a copy made and kept up among busy writers ends equal to a fresh one', async () => {
  const hidden = await team.addGroup('Billing');
  const asAdmin = server.as(team.admin);
  const ids = (await store(800)).map((ticket) => ticket.id);
  const write = fc.tuple(
    fc.constantFrom(...ids.filter((_, index) => index % 5 === 0)),
    fc.constantFrom(
      ...[hidden.id, null].map((groupId) => (path) => asAdmin.patch(path, { groupId })),
      ...[ann.id, null].map((assigneeId) => (path) => asAdmin.patch(path, { assigneeId })),
      (path) => asAdmin.patch(path, { status: 'resolved' }),
      (path) => asAdmin.post(`${path}/comments`, { body: 'Hello', isPrivate: false }),
      (path) => asAdmin.delete(path),
      () => createTicket(asAdmin),
    ),
  );
  const writes = fc.sample(fc.noBias(write), { seed: 7, numRuns: 400 });
  const writer = async () => {
    for (let next; (next = writes.pop());) await next[1](`/tickets/${next[0]}`);
  };

  const copy = {};
  let cursor;
  async function catchUp() {
    for (const page of (await syncPages(asAnn, cursor)).pages) {
      expect(page.reset).toBe(cursor === undefined);
      Object.assign(copy, byId(page.tickets));
      for (const { id } of page.removed) delete copy[id];
      cursor = page.cursor;
    }
  }
  const writing = Promise.all([1, 2, 3, 4, 5].map(writer));
  while (writes.length > 0) await catchUp();
  await writing;
  await catchUp();

  expect(copy).toEqual(byId((await syncPages(asAnn)).tickets));
});
