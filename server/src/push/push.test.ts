import { once } from 'node:events';
import { PUSH_SIGNED_OUT, pushMessageSchema } from '@rovedesk/core';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { cutConnections } from '../../../test/support/cutConnections';
import { apiClient, createTestServer } from '../../../test/support/server';
import { createTicket } from '../../../test/support/tickets';
import { buildServer } from '../buildServer';
import { TRY_AGAIN } from './connections';
import { createPushSender } from './pushSender';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const heartbeat = () => vi.advanceTimersByTime(25_000);

// Requests go to one server and sockets to another. They share only the database.
const server = await createTestServer();
const another = () =>
  buildServer({ ...server.services, pushSender: createPushSender(server.database) });
const [writer, holder] = [await another(), await another()];
const address = await holder.listen({ host: '127.0.0.1', port: 0 });
const as = ({ token }) => apiClient(writer, token);
const { admin, addUser, signIn } = await server.createHelpdesk();

afterEach(() => holder.websocketServer.clients.forEach((socket) => socket.terminate()));
afterAll(() => Promise.all([writer.close(), holder.close()]).then(server.close));

async function open(hello, options) {
  const socket = new WebSocket(`${address}/push`, options);
  const closed = once(socket, 'close').then(([code]) => code);
  const next = () =>
    once(socket, 'message').then(([text]) => pushMessageSchema.parse(JSON.parse(text)));
  await once(socket, 'open');
  socket.send(hello);
  return { socket, closed, next };
}

async function connect({ token }, options) {
  const phone = await open(JSON.stringify({ token }), options);
  expect(await phone.next()).toEqual({ type: 'ready' });
  return phone;
}

async function expectAssignmentOn(phones, user, subject = 'No heat') {
  const arriving = Promise.all(phones.map((phone) => phone.next()));
  await createTicket(as(admin), { assigneeId: user.id, subject });
  const [notification] = (await as(user).get('/notifications')).body.items;
  expect(await arriving).toEqual(phones.map(() => ({ type: 'notification', notification })));
}

test("an alert reaches each of its user's phones, and nobody else's", async () => {
  const [bo, cy] = [await addUser(), await addUser({ notifyNew: false })];
  const phones = [await connect(bo), await connect({ token: await signIn(bo) })];
  const firstForCy = (await connect(cy)).next();
  await expectAssignmentOn(phones, bo, '🔥'.repeat(200));
  await createTicket(as(admin), { assigneeId: cy.id });
  expect(await firstForCy).toMatchObject({ notification: { userId: cy.id, kind: 'assigned' } });
});

test.each([
  ['an unknown token', '{"token":"unknown"}', PUSH_SIGNED_OUT],
  ['no token', 'hello', 1008],
  ['too much text', 'x'.repeat(2000), 1009],
])('a first message with %s closes the socket', async (_, hello, code) => {
  expect(await (await open(hello)).closed).toBe(code);
});

test("signing out closes that phone's socket and leaves the user's other one", async () => {
  const bo = await addUser();
  const tablet = { token: await signIn(bo) };
  const [staying, leaving] = [await connect(bo), await connect(tablet)];
  await as(tablet).post('/auth/sign-out');
  expect(await leaving.closed).toBe(PUSH_SIGNED_OUT);
  await expectAssignmentOn([staying], bo);
});

test("deactivation closes the user's socket", async () => {
  const bo = await addUser();
  const phone = await connect(bo);
  await as(admin).patch(`/users/${bo.id}`, { active: false });
  expect(await phone.closed).toBe(PUSH_SIGNED_OUT);
});

test('a heartbeat closes the socket of a session that ended unannounced', async () => {
  const bo = await addUser();
  const phone = await connect(bo);
  await server.db.deleteFrom('sessions').where('userId', '=', bo.id).execute();
  heartbeat();
  expect(await phone.closed).toBe(PUSH_SIGNED_OUT);
});

test('heartbeats drop a phone that went silent and keep one that answers', async () => {
  const bo = await addUser();
  const [silent, awake] = [await connect(bo, { autoPong: false }), await connect(bo)];
  heartbeat();
  await once([...holder.websocketServer.clients].at(-1), 'pong');
  heartbeat();
  expect(await silent.closed).toBe(1006);
  await expectAssignmentOn([awake], bo);
});

test('a push token belongs to whoever registered it last, until they sign out', async () => {
  const [bo, cy] = [await addUser(), await addUser()];
  const owners = () => server.db.selectFrom('devices').select('userId').execute();
  for (const user of [bo, cy]) {
    const { status } = await as(user).put('/devices', { pushToken: 'shared', platform: 'ios' });
    expect([status, await owners()]).toEqual([204, [{ userId: user.id }]]);
  }
  await as(bo).post('/auth/sign-out');
  expect(await owners()).toHaveLength(1);
  await as(cy).post('/auth/sign-out');
  expect(await owners()).toEqual([]);
});

test('after losing the database, phones are told to catch up and pushes flow again', async () => {
  const bo = await addUser();
  const phone = await connect(bo);
  await cutConnections(server.databaseUrl);
  expect(await phone.closed).toBe(TRY_AGAIN);
  await expectAssignmentOn([await connect(bo)], bo);
});
