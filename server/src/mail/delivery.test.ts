import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@rovedesk/core';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openMailbox } from '../../../dev/mailbox';
import { PUBLIC_URL } from '../../../test/support/jobs';
import { createMailingServer } from '../../../test/support/mailingServer';
import { createTicket, syncPages, withKey } from '../../../test/support/tickets';

const CUSTOMER = 'casey@customer.example';
let server, api, path, reply;

beforeEach(async () => {
  server = await createMailingServer();
  api = server.as(server.admin);
  path = `/tickets/${(await createTicket(api)).id}`;
  reply = (await api.post(`${path}/comments`, { body: 'On our way', isPrivate: false })).body;
});
afterEach(() => server.close());

const delivery = async () => (await api.get(path)).body.comments[0].delivery;
const resend = (id = reply.id, key = withKey()) =>
  api.post(`${path}/comments/${id}/resend`, {}, key);

test('phones learn that a reply was sent, and the ticket keeps its place in the list', async () => {
  const { cursor } = await syncPages(api);
  const { revision, updatedAt } = reply.ticket;
  expect(reply.delivery).toBe('queued');
  await server.runJobs();
  expect((await syncPages(api, cursor)).tickets).toMatchObject([
    { revision: revision + 1, updatedAt },
  ]);
  expect((await api.get(`${path}?since=${revision}`)).body.comments).toMatchObject([
    { delivery: 'sent' },
  ]);
});

test('a reply refused for good is undelivered until it is resent, and then goes once', async () => {
  const lift = server.mailbox.refuse(CUSTOMER, 'forGood');
  await server.runJobs();
  lift();
  expect(await server.runJobs()).toEqual([]);
  expect(await delivery()).toBe('undelivered');

  expect(await resend()).toMatchObject({ status: 200, body: { id: reply.id, delivery: 'queued' } });
  await resend();
  expect(await server.runJobs()).toHaveLength(1);
  expect((await resend()).body.delivery).toBe('sent');
  expect(await server.runJobs()).toEqual([]);
});

test('the author of an undelivered reply is told, again after a resend that fails', async () => {
  server.mailbox.refuse(CUSTOMER, 'forGood');
  const [first] = await server.runJobs();
  expect(first).toMatchObject({
    recipients: [server.admin.email],
    subject: "Your reply to #1 wasn't delivered",
    text: expect.stringContaining(`${PUBLIC_URL}/app${path}\n`),
  });

  await resend();
  const [second] = await server.runJobs();
  expect(second.messageId).not.toBe(first.messageId);
});

test('a replayed resend queues nothing', async () => {
  const key = withKey();
  server.mailbox.refuse(CUSTOMER, 'forGood');
  await server.runJobs();
  await resend(reply.id, key);
  await server.runJobs();
  expect(await resend(reply.id, key)).toMatchObject({
    status: 200,
    body: { delivery: 'undelivered' },
  });
});

test("a private note, an unknown comment and a hidden ticket's reply can't be resent", async () => {
  const note = await api.post(`${path}/comments`, { body: 'Ours', isPrivate: true });
  expect((await resend(note.body.id)).status).toBe(409);
  expect((await resend(randomUUID())).status).toBe(404);
  await api.patch(path, { groupId: (await server.addGroup('Billing')).id });
  api = server.as(await server.addUser());
  expect((await resend()).status).toBe(403);
});

test('a reply refused for now goes at a later try, under the same Message-ID', async () => {
  const send = vi.spyOn(server.services.mailer, 'send');
  const lift = server.mailbox.refuse(CUSTOMER, 'forNow');
  await server.runJobs();
  expect(await delivery()).toBe('queued');
  lift();
  expect(await server.runJobs()).toMatchObject([{ messageId: send.mock.calls[0][0].messageId }]);
  expect(await delivery()).toBe('sent');
});

test('a reply that is put off again and again ends as undelivered', async () => {
  server.mailbox.refuse(CUSTOMER, 'forNow');
  for (let tries = 0; tries < 13; tries++) await server.runJobs();
  expect(await delivery()).toBe('undelivered');
});

test('a reply outlasts a mail server that is down', async () => {
  await server.mailbox.close();
  await server.runJobs();
  expect(await delivery()).toBe('queued');
  const mailbox = await openMailbox(Number(new URL(server.mailbox.url).port));
  onTestFinished(mailbox.close);
  await server.runJobs();
  expect(mailbox.messages).toMatchObject([{ text: 'On our way\n' }]);
});

test('a ticket can be saved while the mail server keeps its reply waiting', async () => {
  let letGo;
  const reached = new Promise((resolve) =>
    vi.spyOn(server.services.mailer, 'send').mockImplementation((mail) => {
      resolve(mail);
      return new Promise((sent) => (letGo = sent));
    }),
  );
  const running = server.runJobs();
  await reached;
  expect((await api.patch(path, { status: 'resolved' })).status).toBe(200);
  letGo();
  await running;
  expect((await api.get(path)).body).toMatchObject({
    status: 'resolved',
    comments: [{ delivery: 'sent' }],
  });
});

test('an invitation names the helpdesk and where to sign in', async () => {
  await api.post('/users', { email: 'New@Harbour.example', role: 'agent', groupIds: [] });
  await server.runJobs();
  const { subject, text } = await server.mailbox.next('new@harbour.example');
  expect(subject).toContain('Harbour Support');
  expect(text).toContain(`${PUBLIC_URL}/app\n`);
});

test('an invitation and missed alerts also keep their Message-ID from try to try', async () => {
  await server.runJobs();
  await api.post('/users', { email: 'new@harbour.example', role: 'agent' });
  await createTicket(api);
  server.clock.advance(3 * MINUTE_MS);
  const send = vi.spyOn(server.services.mailer, 'send');
  const lift = server.mailbox.refuse('new@harbour.example', 'forNow');
  await server.runJobs();
  const tried = send.mock.calls.map(([mail]) => mail.messageId).sort();
  lift();

  expect(tried).toHaveLength(2);
  expect((await server.runJobs()).map((mail) => mail.messageId).sort()).toEqual(tried);
});
