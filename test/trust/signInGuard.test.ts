import { randomUUID } from 'node:crypto';
import { startSession } from '@rovedesk/server/auth/sessions';
import { afterAll, expect, test } from 'vitest';
import { serverWithRoutes } from './routeTable';

const { server, routes } = await serverWithRoutes();
const team = await server.createHelpdesk();
afterAll(() => server.close());

// The push socket asks for its token in the first message, and OPTIONS is a browser's preflight.
const OPEN_TO_ALL = [
  'GET /health',
  'GET /push',
  'HEAD /health',
  'HEAD /push',
  'OPTIONS *',
  'POST /auth/code',
  'POST /auth/verify',
];

/** Calls every route, with a new caller each time, since one route ends its caller's session. */
async function routesAnswering(matches, callerOf) {
  const names = [];
  for (const { name, method, url } of routes) {
    const token = await callerOf();
    const { statusCode } = await server.app.inject({
      method,
      url: url.replace(/:\w+/g, randomUUID()),
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    if (matches(statusCode)) names.push(name);
  }
  return names.sort();
}

const routesOpenTo = (callerOf) => routesAnswering((status) => status !== 401, callerOf);

async function signedOutToken() {
  const token = await team.signIn(team.admin);
  await server.as({ token }).post('/auth/sign-out');
  return token;
}

test.each([
  ['no token', () => undefined],
  ['a made-up token', () => randomUUID()],
  ['a token that was signed out', signedOutToken],
  [
    'a deactivated admin’s token',
    async () => (await team.addUser({ role: 'admin', active: false })).token,
  ],
])('%s opens only the routes that need no sign-in', async (_, tokenOf) => {
  const token = await tokenOf();
  expect(await routesOpenTo(() => token)).toEqual(OPEN_TO_ALL);
});

test('a token from before set-up opens only set-up and sign-out besides', async () => {
  const stranger = { id: null, email: 'stranger@elsewhere.example' };
  const open = await routesOpenTo(() => startSession(server.db, stranger, server.clock.now()));
  expect(open).toEqual([...OPEN_TO_ALL, 'POST /auth/sign-out', 'POST /setup'].sort());
});

test.each(['agent', 'manager'])('no %s can change the team or its lists', async (role) => {
  const user = await team.addUser({ role });
  const refused = await routesAnswering(
    (status) => status === 403,
    () => team.signIn(user),
  );
  const adminWrite = /^(POST|PUT|PATCH|DELETE) \/(users|groups|types|categories)/;
  expect(refused).toContain('PATCH /users/:id');
  expect(refused).toEqual(
    routes
      .map(({ name }) => name)
      .filter((name) => adminWrite.test(name))
      .sort(),
  );
});
