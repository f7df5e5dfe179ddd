import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';

let server, people;
beforeAll(async () => {
  server = await createTestServer();
  const { admin, addUser } = await server.createHelpdesk();
  people = { admin, author: await addUser(), manager: await addUser({ role: 'manager' }) };
});
afterAll(() => server.close());

const greeting = { title: 'Greeting', body: 'Hello {{name}},' };
const save = async () => (await server.as(people.author).post('/saved-replies', greeting)).body;
const listed = async () => (await server.as(people.manager).get('/saved-replies')).body.items;

test('a colleague can read a saved reply, but neither edit nor delete it', async () => {
  const { id } = await save();
  const colleague = server.as(people.manager);
  expect((await colleague.patch(`/saved-replies/${id}`, { title: 'Mine' })).status).toBe(403);
  expect((await colleague.delete(`/saved-replies/${id}`)).status).toBe(403);
  expect(await listed()).toContainEqual({ ...greeting, id, authorId: people.author.id });
});

test.each(['author', 'admin'])('the %s can edit and delete it', async (who) => {
  const saved = await save();
  const [client, path] = [server.as(people[who]), `/saved-replies/${saved.id}`];
  expect((await client.patch(path, {})).body).toEqual(saved);
  expect((await client.patch(path, { title: 'Hi' })).body).toEqual({ ...saved, title: 'Hi' });
  expect((await client.patch(path, { body: ' ' })).body.fields).toEqual({
    body: 'Enter the reply.',
  });
  expect((await client.delete(path)).status).toBe(204);
  expect((await client.patch(path, greeting)).status).toBe(404);
});

test('saving the same reply again leaves one', async () => {
  const [first, again] = [await save(), await save()];
  expect(again).toEqual(first);
  expect(await listed()).toEqual([first]);
});
