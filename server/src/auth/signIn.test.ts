import { DAY_MS, MINUTE_MS } from '@rovedesk/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { defaultName } from './defaultName';

let server;
beforeEach(async () => {
  server = await createTestServer();
  server.clock.set('2027-03-01T09:00:00.000Z');
});
afterEach(() => server.close());

const askForCode = (email) => server.as().post('/auth/code', { email });
const verify = (email, code) => server.as().post('/auth/verify', { email, code });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const statusesOf = (replies) => replies.map((reply) => reply.status).sort();
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function mailedCode(email) {
  expect((await askForCode(email)).status).toBe(204);
  return /\b\d{6}\b/.exec(server.mails.at(-1).text)[0];
}
const signIn = async (email) => (await verify(email, await mailedCode(email))).body;

describe('first run', () => {
  const setup = { name: 'Harbour', timeZone: 'Europe/Berlin' };

  test('whoever sets up the helpdesk becomes its admin, with no tickets', async () => {
    const visitor = await signIn('Ann.Lee@Example.com');
    expect(visitor).toMatchObject({ user: null, helpdesk: null });

    const { body: session } = await server.as(visitor).post('/setup', setup);

    expect(session.user).toMatchObject({
      email: 'ann.lee@example.com',
      name: 'Ann Lee',
      role: 'admin',
    });
    expect(session.helpdesk).toMatchObject({ ...setup, nextTicketNumber: 1 });
    expect((await server.as(session).get('/tickets')).body).toEqual({
      items: [],
      nextCursor: null,
    });
    expect((await server.as(visitor).get('/tickets')).status).toBe(401);
  });

  test('of two racing set-ups one wins', async () => {
    const visitors = [await signIn('ann@example.com'), await signIn('bob@example.com')];

    const replies = await Promise.all(visitors.map((it) => server.as(it).post('/setup', setup)));

    expect(statusesOf(replies)).toEqual([200, 409]);
    expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(1);
  });
});

describe('one-time codes', () => {
  let team, email;
  beforeEach(async () => {
    team = await server.createHelpdesk();
    email = team.admin.email;
  });

  test('an unknown or deactivated address gets no code', async () => {
    const gone = await team.addUser({ active: false });
    expect(await askForCode('who@example.com')).toMatchObject({
      status: 404,
      body: { message: 'No helpdesk account for this address. Ask your admin.' },
    });
    expect(await askForCode(gone.email)).toMatchObject({
      status: 403,
      body: { code: 'disabled', message: 'Account disabled.' },
    });
    expect(server.mails).toEqual([]);
  });

  test('a pasted address and a spaced code sign in', async () => {
    const code = await mailedCode(`Ada <${email.toUpperCase()}>`);
    const { body } = await verify(` mailto:${email}`, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await server.as(body).get('/me')).body.id).toBe(team.admin.id);
  });

  test('a code works once, even when it is sent several times at once', async () => {
    const code = await mailedCode(email);
    expect(statusesOf(await times(3, () => verify(email, code)))).toEqual([200, 400, 400]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('a code used after %i ms gets %i', async (delay, status) => {
    const code = await mailedCode(email);
    server.clock.advance(delay);
    expect((await verify(email, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
    const code = await mailedCode(email);
    const wrong = await times(tries, () => verify(email, otherThan(code)));
    expect(wrong.map((reply) => reply.body.code)).toEqual(Array(tries).fill('wrong_code'));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('an address gets five codes in 15 minutes', async () => {
    const replies = await times(7, () => askForCode(email));
    expect(statusesOf(replies)).toEqual([204, 204, 204, 204, 204, 429, 429]);
    server.clock.advance(15 * MINUTE_MS);
    expect((await askForCode(email)).status).toBe(204);
  });

  test('twenty wrong tries lock an address for a day', async () => {
    let code;
    for (let round = 0; round < 5; round++) {
      code = await mailedCode(email);
      await times(4, () => verify(email, otherThan(code)));
    }
    expect((await verify(email, code)).status).toBe(429);
    server.clock.advance(DAY_MS - 1);
    expect((await askForCode(email)).status).toBe(429);
    server.clock.advance(1);
    expect((await signIn(email)).user.id).toBe(team.admin.id);
  });

  test('codes that could not be mailed do not count against the address', async () => {
    const send = vi.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error('down'));
    expect(statusesOf(await times(5, () => askForCode(email)))).toEqual(Array(5).fill(500));
    send.mockRestore();
    expect((await signIn(email)).user.id).toBe(team.admin.id);
  });
});

test.each([
  ['ann.lee+desk@example.com', 'Ann Lee'],
  ['émile_zola@example.com', 'Émile Zola'],
  ['+1@example.com', '+1'],
])('%s is named %s by default', (email, name) => {
  expect(defaultName(email)).toBe(name);
});
