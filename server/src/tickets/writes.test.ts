import { randomUUID } from 'node:crypto';
import { HOUR_MS, timeAfter } from '@rovedesk/core';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { createTicket, ticketInput } from '../../../test/support/tickets';

const server = await createTestServer();
const team = await server.createHelpdesk();
const field = await team.addGroup('Field');
const ann = await team.addUser({ name: 'Ann', groupIds: [field.id] });
const bob = await team.addUser({ name: 'Bob', groupIds: [field.id] });
const [asAnn, asBob, asAdmin] = [ann, bob, team.admin].map(server.as);
afterAll(() => server.close());

const detailOf = async ({ id }, query = '') => (await asAdmin.get(`/tickets/${id}${query}`)).body;
const patch = (client, { id }, changes) => client.patch(`/tickets/${id}`, changes);
const comment = (client, { id }, fields) =>
  client.post(`/tickets/${id}/comments`, { body: 'On it.', isPrivate: false, ...fields });
const pushesOf = ({ id }) =>
  server.pushes.filter((push) => push.ticketId === id).map(({ userId, text }) => [userId, text]);

describe('creating', () => {
  test('the reply is the ticket as it was stored', async () => {
    const ticket = await createTicket(asAnn, { subject: `It's "100%" \\ broken 🙂` });
    expect(await detailOf(ticket)).toEqual({
      ...ticket,
      comments: [],
      attachments: [],
      events: [],
    });
  });

  test('addresses that differ in case are one customer, whose name a blank keeps', async () => {
    const first = await createTicket(asAnn, { customer: { email: 'Ann@Example.com', name: 'A' } });
    const second = await createTicket(asAnn, { customer: { email: 'ann@example.com', name: '' } });
    expect(second.customer).toEqual(first.customer);
  });

  test.each([
    ['subject', { subject: '  ' }],
    ['subject', { subject: 'x'.repeat(201) }],
    ['description', { description: 'a\0b' }],
    ['customer.email', { customer: { email: 'nobody' } }],
    ['groupId', { groupId: randomUUID() }],
    ['typeId', { typeId: field.id }],
    ['categoryId', { categoryId: randomUUID() }],
    ['assigneeId', { assigneeId: randomUUID() }],
  ])('a bad %s is named, and uses up no number', async (name, fields) => {
    const before = await createTicket(asAnn);
    const { status, body } = await asAnn.post('/tickets', ticketInput(fields));
    expect([status, Object.keys(body.fields)]).toEqual([400, [name]]);
    expect((await createTicket(asAnn)).number).toBe(before.number + 1);
  });

  test('a subject that grows most when folded for search is saved and found', async () => {
    const run = (from, length, step) =>
      Array.from({ length }, (_, i) => String.fromCodePoint(from + ((i * step) % length))).join('');
    const subject =
      run(0x3300, 88, 7) + run(0xfd50, 64, 5) + run(0x3200, 31, 3) + run(0xfdf0, 13, 2);
    const email = `${run(0x4e00, 20_000, 7919).slice(0, 248)}@ex.cn`;
    const { id } = await createTicket(asAnn, { subject, customer: { email } });
    const { body } = await asAnn.get(`/tickets?q=${encodeURIComponent(email.slice(-12))}`);
    expect(body.items.map((ticket) => ticket.id)).toEqual([id]);
  });

  test('the id of a ticket or comment is not taken twice, even after a delete', async () => {
    const ticket = await createTicket(asAnn);
    const { id } = (await comment(asAnn, ticket)).body;
    const again = () => asAnn.post('/tickets', ticketInput({ id: ticket.id }));
    expect((await comment(asAnn, ticket, { id })).body.code).toBe('id_in_use');
    expect((await again()).body.code).toBe('id_in_use');
    await asAdmin.delete(`/tickets/${ticket.id}`);
    expect((await again()).body.code).toBe('id_in_use');
  });
});

describe('changing', () => {
  test('resolving sets resolvedAt and reopening clears it', async () => {
    const ticket = await createTicket(asAnn);
    await patch(asAnn, ticket, { status: 'resolved', resolutionNote: 'New roller' });
    expect(await detailOf(ticket)).toMatchObject({ resolvedAt: expect.any(String) });
    await patch(asAnn, ticket, { status: 'open' });
    expect(await detailOf(ticket)).toMatchObject({ status: 'open', resolvedAt: null });
  });

  test('a reply leaves a ticket pending that a colleague set pending meanwhile', async () => {
    const ticket = await createTicket(asAnn);
    await patch(asBob, ticket, { status: 'pending' });
    expect((await comment(asAnn, ticket)).body.ticket.status).toBe('pending');
  });

  test('the same due time, sent from another zone, changes nothing', async () => {
    const ticket = await createTicket(asAnn, { dueAt: '2030-05-01T12:00:00Z' });
    const { body } = await patch(asAnn, ticket, { dueAt: '2030-05-01T21:00:00+09:00' });
    expect(body).toEqual({ ...ticket, event: null });
  });

  test('a ticket keeps a deleted type, which no other can be given', async () => {
    const { id: typeId } = await team.addEntry('types', 'Fax');
    const [old, other] = [await createTicket(asAnn, { typeId }), await createTicket(asAnn)];
    await server.db
      .updateTable('list_entries')
      .set({ deleted: true })
      .where('id', '=', typeId)
      .execute();
    expect((await patch(asAnn, old, { typeId, priority: 'high' })).status).toBe(200);
    expect((await patch(asAnn, other, { typeId })).body.fields).toHaveProperty('typeId');
  });

  test("correcting a customer raises their other tickets' revision, not their update time", async () => {
    const customer = { email: 'typo@example.com', name: 'Jhon' };
    const [one, other] = [
      await createTicket(asAnn, { customer }),
      await createTicket(asAnn, { customer }),
    ];
    await patch(asAnn, one, { customer: { name: 'John' } });
    expect(await detailOf(other)).toMatchObject({
      customer: { name: 'John' },
      revision: other.revision + 1,
      updatedAt: other.updatedAt,
    });
  });

  test('only an admin deletes a ticket', async () => {
    const path = `/tickets/${(await createTicket(asAnn)).id}`;
    expect((await asAnn.delete(path)).status).toBe(403);
    expect((await asAdmin.delete(path)).status).toBe(204);
    expect((await asAdmin.get(path)).status).toBe(404);
  });
});

describe('the timeline', () => {
  test('a comment that waited to be sent also says when it was written', async () => {
    const ticket = await createTicket(asAnn);
    const morning = timeAfter(server.clock.now(), -6 * HOUR_MS);
    await comment(asAnn, ticket, { writtenAt: morning });
    await comment(asAnn, ticket, { writtenAt: timeAfter(server.clock.now(), HOUR_MS) });
    expect((await detailOf(ticket)).comments.map((it) => it.writtenAt)).toEqual([morning, null]);
  });

  test('`since` gives only the later entries, just as their write answered', async () => {
    const ticket = await createTicket(asAnn);
    const { revision } = (await comment(asAnn, ticket, { isPrivate: true })).body.ticket;
    const { ticket: after, event, ...reply } = (await comment(asAnn, ticket)).body;
    expect(await detailOf(ticket, `?since=${revision}`)).toEqual({
      ...after,
      comments: [reply],
      attachments: [],
      events: [event],
    });
  });
});

describe('notifications', () => {
  test('a new ticket reaches its group, but not its author', async () => {
    const ticket = await createTicket(asAnn, { groupId: field.id, subject: '50%s off' });
    expect(pushesOf(ticket)).toEqual([[bob.id, `Ann created #${ticket.number}: 50%s off`]]);
  });

  test('an assignment and a comment reach the assignee, and later ones earlier commenters', async () => {
    const ticket = await createTicket(asBob, { groupId: field.id, subject: 'Pump' });
    await patch(asAnn, ticket, { assigneeId: bob.id });
    await comment(asAnn, ticket);
    await comment(asBob, ticket, { isPrivate: true });
    expect(pushesOf(ticket).slice(1)).toEqual([
      [bob.id, `Ann assigned you #${ticket.number}: Pump`],
      [bob.id, `Ann commented on #${ticket.number}: Pump`],
      [ann.id, `Bob commented on #${ticket.number}: Pump`],
    ]);
  });
});
