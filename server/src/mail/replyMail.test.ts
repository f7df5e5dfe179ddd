import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@rovedesk/core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createMailingServer } from '../../../test/support/mailingServer';
import { photoFile, uploaderFor } from '../../../test/support/photos';
import { createTicket, withKey } from '../../../test/support/tickets';

const server = await createMailingServer();
afterAll(server.close);
await server.as(server.admin).patch('/me', { notifyByEmail: false });
const ann = await server.addUser({ name: 'Ann Lee', signature: 'Ann\nHarbour Support' });
const api = server.as(ann);
const upload = uploaderFor(server.app, ann);

let ticket;
beforeEach(async () => void (ticket = await createTicket(api)));

const comment = async (body, more = {}, headers = {}) =>
  (await api.post(`/tickets/${ticket.id}/comments`, { body, isPrivate: false, ...more }, headers))
    .body;
const ids = (count) => Array.from({ length: count }, () => randomUUID());

test('a reply reaches the customer with the number, the signature and its author to answer', async () => {
  await comment('Grüße! We come on Monday. 🛠️');
  const [mail, ...others] = await server.runJobs();
  expect(others).toEqual([]);
  expect(mail).toMatchObject({
    recipients: ['casey@customer.example'],
    subject: `[#${ticket.number}] The printer is jammed`,
    text: 'Grüße! We come on Monday. 🛠️\n\n-- \nAnn\nHarbour Support\n',
    from: { value: [{ address: 'help@harbour.example' }] },
    replyTo: { value: [{ name: 'Ann Lee', address: ann.email }] },
  });
});

test("a ticket's replies share a thread that another ticket's don't", async () => {
  await comment('First');
  await comment('Second');
  ticket = await createTicket(api);
  await comment('Elsewhere');
  const [first, second, elsewhere] = await server.runJobs();
  expect(first.references).toMatch(/^<.+@help\.harbour\.example>$/);
  expect(second.references).toBe(first.references);
  expect(second.messageId).not.toBe(first.messageId);
  expect(elsewhere.references).not.toBe(first.references);
});

test('a reply that the phone sends twice is mailed once', async () => {
  const key = withKey();
  await comment('Once', {}, key);
  expect(await server.runJobs()).toHaveLength(1);
  await comment('Once', {}, key);
  expect(await server.runJobs()).toEqual([]);
});

test('nothing of a private note, its photo or the resolution note is mailed', async () => {
  const note = await comment('Confidential note', { isPrivate: true });
  expect((await upload(ticket.id, { commentId: note.id })).status).toBe(201);
  expect((await upload(ticket.id)).status).toBe(201);
  await comment('All done');
  await api.patch(`/tickets/${ticket.id}`, { status: 'resolved', resolutionNote: 'Confidential' });
  const mails = await server.runJobs();
  expect(mails).toMatchObject([{ attachments: [], source: expect.stringContaining('All done') }]);
  expect(mails[0].source).not.toContain('Confidential');
});

test('no subject or name adds a header, a recipient or markup', async () => {
  const name = 'Bo", <other@customer.example>\r\nCc: other@customer.example';
  ticket = await createTicket(api, {
    subject: 'Hello\r\nBcc: other@customer.example',
    customer: { email: 'bo@customer.example', name },
  });
  await comment('<b>Bold</b>\n.\nThe end');
  const [mail] = await server.runJobs();
  expect(mail).toMatchObject({
    recipients: ['bo@customer.example'],
    to: { value: [{ address: 'bo@customer.example' }] },
    subject: `[#${ticket.number}] Hello Bcc: other@customer.example`,
    text: expect.stringContaining('<b>Bold</b>\n.\nThe end'),
    html: false,
  });
  expect([mail.cc, mail.bcc]).toEqual([undefined, undefined]);
});

test('a reply waits for the photos that it declared, and carries them', async () => {
  const attachmentIds = ids(2);
  const { id: commentId } = await comment('See the photos', { attachmentIds });
  const stored = [];
  for (const [index, colour] of ['red', 'blue'].entries()) {
    expect(await server.runJobs()).toEqual([]);
    const parts = { id: attachmentIds[index], commentId, file: await photoFile(colour) };
    stored.push((await api.get((await upload(ticket.id, parts)).body.url)).bytes);
  }
  const attachments = stored.map((content) => ({
    content,
    filename: 'meter.jpg',
    contentType: 'image/jpeg',
  }));
  expect(await server.runJobs()).toMatchObject([{ attachments }]);
  server.clock.advance(15 * MINUTE_MS + 1000);
  expect(await server.runJobs()).toEqual([]);
});

test('after 15 minutes a reply goes without its missing photos, which follow in one mail', async () => {
  const attachmentIds = ids(3);
  const { id: commentId } = await comment('See the photos', { attachmentIds });
  await upload(ticket.id, { id: attachmentIds[0], commentId });
  server.clock.advance(15 * MINUTE_MS - 1000);
  expect(await server.runJobs()).toEqual([]);
  server.clock.advance(2000);
  const [first] = await server.runJobs();
  expect(first.attachments).toHaveLength(1);

  await upload(ticket.id, { id: attachmentIds[1], commentId });
  expect(await server.runJobs()).toEqual([]);
  await upload(ticket.id, { id: attachmentIds[2], commentId });
  const later = await server.runJobs();
  expect(later).toMatchObject([{ references: first.references, attachments: [{}, {}] }]);
  expect(later[0].text).toContain('These photos go with my earlier reply.');
  expect(later[0].messageId).not.toBe(first.messageId);
});

test("a late photo doesn't wait for ever for one that never comes", async () => {
  const attachmentIds = ids(2);
  const { id: commentId } = await comment('See the photos', { attachmentIds });
  server.clock.advance(16 * MINUTE_MS);
  expect(await server.runJobs()).toMatchObject([{ attachments: [] }]);
  await upload(ticket.id, { id: attachmentIds[0], commentId });
  expect(await server.runJobs()).toEqual([]);
  server.clock.advance(16 * MINUTE_MS);
  expect(await server.runJobs()).toMatchObject([{ attachments: [{}] }]);
});

test('the reply of a ticket that was deleted meanwhile is not mailed', async () => {
  await comment('Never mind');
  await server.as(server.admin).delete(`/tickets/${ticket.id}`);
  expect(await server.runJobs()).toEqual([]);
});
