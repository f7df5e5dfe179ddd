import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { photoFile, uploaderFor } from '../../../test/support/photos';
import { createTestServer } from '../../../test/support/server';
import { storeVariants } from '../../../test/support/storedTickets';
import { createTicket, withKey } from '../../../test/support/tickets';

let server, team, client, ann, billing;
beforeAll(async () => {
  server = await createTestServer();
  team = await server.createHelpdesk();
  client = server.as(team.admin);
  ann = await team.addUser();
  billing = await team.addGroup('Billing');
});
afterAll(() => server.close());

const upload = (user, ticket, ...rest) => uploaderFor(server.app, user)(ticket.id, ...rest);
const photosOf = async ({ id }) => (await client.get(`/tickets/${id}`)).body.attachments;

async function addNote(user, ticket, attachmentIds) {
  const note = { body: 'See the photo.', isPrivate: true, attachmentIds };
  return (await server.as(user).post(`/tickets/${ticket.id}/comments`, note)).body.id;
}

test('a photo joins its comment and raises the revision, with its fields after the file', async () => {
  const ticket = await createTicket(client);
  const [id, commentId] = [randomUUID(), await addNote(ann, ticket)];

  const { status, body } = await upload(ann, ticket, { file: await photoFile(), commentId, id });

  const { ticket: after, ...attachment } = body;
  expect([status, after.revision]).toEqual([201, 3]);
  expect(attachment).toMatchObject({ id, commentId, fileName: 'meter.jpg' });
  expect(await photosOf(ticket)).toEqual([attachment]);
});

test('of eight photos at once five are kept, and a comment has five places of its own', async () => {
  const ticket = await createTicket(client);
  for (const parts of [{}, { commentId: await addNote(ann, ticket) }]) {
    const replies = await Promise.all(Array.from({ length: 8 }, () => upload(ann, ticket, parts)));
    const refusals = replies.filter(({ status }) => status === 409).map(({ body }) => body.message);
    expect(refusals).toEqual(Array(3).fill('You can attach up to 5 photos.'));
  }
  expect(await photosOf(ticket)).toHaveLength(10);
});

test('a declared photo keeps its place for its author', async () => {
  const attachmentIds = Array.from({ length: 5 }, () => randomUUID());
  const ticket = await createTicket(server.as(ann), { attachmentIds });
  const declared = { id: attachmentIds[0] };
  expect((await upload(team.admin, ticket)).status).toBe(409);
  expect((await upload(team.admin, ticket, declared)).status).toBe(403);
  expect((await upload(ann, ticket, declared)).status).toBe(201);
});

test('an upload sent three times with one key is stored once', async () => {
  const [ticket, key] = [await createTicket(client), withKey()];
  const replies = await Promise.all([1, 2, 3].map(() => upload(ann, ticket, {}, key)));
  expect(replies).toEqual(Array(3).fill({ status: 201, body: replies[0].body }));
  expect(await photosOf(ticket)).toHaveLength(1);
});

test('neither a key nor an id can be used for another photo', async () => {
  const [ticket, id, key] = [await createTicket(client), randomUUID(), withKey()];
  await upload(ann, ticket, { id }, key);
  const file = await photoFile('red');
  expect((await upload(ann, ticket, { id, file }, key)).body.code).toBe('key_reused');
  expect((await upload(ann, ticket, { id: randomUUID() }, key)).body.code).toBe('key_reused');
  expect((await upload(ann, ticket, { id, file })).body.code).toBe('id_in_use');
});

test.each([
  ['hidden', 403, (path) => client.patch(path, { groupId: billing.id })],
  ['deleted', 404, (path) => client.delete(path)],
])(
  'a %s ticket shows and takes no photo, but answers a replay',
  async (removed, status, remove) => {
    const [ticket, key] = [await createTicket(client), withKey()];
    const { id, url, thumbnailUrl } = (await upload(ann, ticket, {}, key)).body;
    expect((await server.as(ann).get(url)).status).toBe(200);

    await remove(`/tickets/${ticket.id}`);

    expect((await server.as(ann).get(url)).status).toBe(status);
    expect((await server.as(ann).get(thumbnailUrl)).status).toBe(status);
    expect((await upload(ann, ticket, { file: Buffer.from('text') })).status).toBe(status);
    expect(await upload(ann, ticket, {}, key)).toEqual({
      status: 201,
      body: { id, ticket: { id: ticket.id, revision: 3, removed } },
    });
  },
);

test('after losing sight of a ticket, an author can send the photos they declared and no others', async () => {
  const [ofTicket, ofNote] = [randomUUID(), randomUUID()];
  const ticket = await createTicket(server.as(ann), { attachmentIds: [ofTicket] });
  const commentId = await addNote(ann, ticket, [ofNote]);
  await client.patch(`/tickets/${ticket.id}`, { groupId: billing.id });

  for (const parts of [{ id: randomUUID() }, { id: ofNote }, { commentId }]) {
    expect((await upload(ann, ticket, parts)).body.code).toBe('ticket_hidden');
  }
  for (const parts of [{ id: ofTicket }, { id: ofNote, commentId }]) {
    const { body } = await upload(ann, ticket, parts);
    expect(body).toMatchObject({ ...parts, ticket: { removed: 'hidden' } });
  }
  expect(await photosOf(ticket)).toHaveLength(2);
});

test('a photo goes only on the sender’s own comment on that ticket', async () => {
  const [ticket, other] = [await createTicket(client), await createTicket(client)];
  const commentId = await addNote(ann, ticket);
  expect((await upload(team.admin, ticket, { commentId })).status).toBe(403);
  expect((await upload(ann, other, { commentId })).body.fields).toHaveProperty('commentId');
  expect((await upload(ann, other, { commentId: '12' })).body.fields).toHaveProperty('commentId');
  expect((await client.get(`/tickets/${other.id}`)).body.revision).toBe(1);
});

test('a closed ticket takes no photo', async () => {
  const [closed] = await storeVariants(server.db, await createTicket(client), [
    { status: 'closed' },
  ]);
  expect((await upload(ann, closed)).body.code).toBe('closed');
});

test('a request that is not a form is told what to send', async () => {
  const { id } = await createTicket(client);
  const { status, body } = await client.post(`/tickets/${id}/attachments`, { file: 'meter.jpg' });
  expect([status, body.message]).toEqual([415, 'Send the photo as multipart/form-data.']);
});
