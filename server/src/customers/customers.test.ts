import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { createTicket } from '../../../test/support/tickets';

const server = await createTestServer();
const client = server.as((await server.createHelpdesk()).admin);
afterAll(() => server.close());

const suggest = async (q, cursor = '') =>
  (await client.get(`/customers?${new URLSearchParams({ q, cursor })}`)).body;

const { customer } = await createTicket(client, {
  customer: { email: 'jm@bakery.example', name: 'Jörg Müller', phone: '+49 (30) 555-0199' },
});

test.each(['BAKERY', 'muller jorg', '30 5550 199', 'Jörg <JM@bakery.example>'])(
  '%s finds the customer',
  async (typed) => {
    expect((await suggest(typed)).items).toEqual([customer]);
  },
);

test('a mistyped address is no longer suggested once its ticket has moved', async () => {
  const { id } = await createTicket(client, { customer: { email: 'kim@gmial.example' } });
  await client.patch(`/tickets/${id}`, { customer: { email: 'kim@gmail.example' } });
  expect((await suggest('kim')).items).toMatchObject([{ email: 'kim@gmail.example' }]);
});

test('many matches come in pages', async () => {
  const emails = Array.from({ length: 55 }, (_, index) => `guest${index + 10}@hotel.example`);
  await Promise.all(emails.map((email) => createTicket(client, { customer: { email } })));
  const first = await suggest('hotel');
  const second = await suggest('hotel', first.nextCursor);
  expect([...first.items, ...second.items].map((found) => found.email)).toEqual(emails);
  expect(second.nextCursor).toBeNull();
});
