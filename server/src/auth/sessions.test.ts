import { DAY_MS } from '@rovedesk/core';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { revokeSessionsOf } from './sessions';

const server = await createTestServer();
const team = await server.createHelpdesk();
afterAll(() => server.close());

const me = (user) => server.as(user).get('/me');
const setActive = (user, active) =>
  server.db.updateTable('users').set({ active }).where('id', '=', user.id).execute();

test('signing out ends that token and no other', async () => {
  const user = await team.addUser();
  const otherPhone = { token: await team.signIn(user) };
  expect((await server.as(user).post('/auth/sign-out')).status).toBe(204);
  expect((await me(user)).status).toBe(401);
  expect((await me(otherPhone)).status).toBe(200);
});

test('a token ends after 90 days unused, and use keeps it alive', async () => {
  const [regular, absent] = [await team.addUser(), await team.addUser()];
  server.clock.advance(89 * DAY_MS);
  expect((await me(regular)).status).toBe(200);
  server.clock.advance(2 * DAY_MS);
  expect((await me(regular)).status).toBe(200);
  expect((await me(absent)).status).toBe(401);
});

test("a deactivated user's token says so, and stays ended after reactivation", async () => {
  const user = await team.addUser();
  await setActive(user, false);
  await revokeSessionsOf(server.db, user.id);
  expect(await me(user)).toMatchObject({ status: 401, body: { code: 'disabled' } });
  await setActive(user, true);
  expect(await me(user)).toMatchObject({ status: 401, body: { code: 'signed_out' } });
});

test('a user changes their profile, but not their role', async () => {
  const user = await team.addUser({ signature: 'Best' });
  const client = server.as(user);
  await client.patch('/me', { name: ' Bo ', signature: '', notifyNew: false });
  expect((await client.patch('/me', { role: 'admin' })).body.fields).toHaveProperty('role');
  expect((await client.patch('/me', {})).body).toMatchObject({
    name: 'Bo',
    signature: null,
    notifyNew: false,
    role: 'agent',
  });
});
