import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { replacedAt } from './oddValues';
import { serverWithRoutes } from './routeTable';
import { validRequests } from './validRequests';

const { server, routes } = await serverWithRoutes();
const { team, requests } = await validRequests(server);
afterAll(() => server.close());

function sendWith(route, path, value) {
  const [method, url] = route.split(' ');
  const { id, query, body } = replacedAt(requests[route], path.split('.'), value);
  const address = `${url.replace(':id', id)}?${new URLSearchParams(query)}`;
  return server.as(team.admin).send(method, address, body);
}

const fieldOf = (path) => path.replace(/^\w+\./, '');

test.each([
  ['POST /tickets', 'body.subject', 200],
  ['POST /tickets', 'body.description', 10_000],
  ['POST /tickets', 'body.customer.name', 100],
  ['POST /tickets', 'body.customer.phone', 40],
  ['PATCH /tickets/:id', 'body.subject', 200],
  ['PATCH /tickets/:id', 'body.resolutionNote', 10_000],
  ['POST /tickets/:id/comments', 'body.body', 10_000],
  ['GET /tickets', 'query.q', 200],
  ['GET /customers', 'query.q', 200],
  ['PATCH /me', 'body.name', 100],
  ['PATCH /me', 'body.signature', 1_000],
  ['PUT /devices', 'body.pushToken', 500],
  ['POST /users', 'body.name', 100],
  ['POST /groups', 'body.name', 100],
  ['POST /saved-replies', 'body.title', 100],
  ['POST /saved-replies', 'body.body', 10_000],
])('%s takes %s up to %i characters, an emoji being one', async (route, path, limit) => {
  expect((await sendWith(route, path, '😀'.repeat(limit))).status).toBeLessThan(300);
  expect(await sendWith(route, path, 'x'.repeat(limit + 1))).toMatchObject({
    status: 400,
    body: { fields: { [fieldOf(path)]: `Use at most ${limit.toLocaleString('en')} characters.` } },
  });
});

test.each([
  ['POST /tickets', 'body.attachmentIds', 5],
  ['POST /tickets/:id/comments', 'body.attachmentIds', 5],
  ['POST /notifications/shown', 'body.ids', 50],
  ['PATCH /users/:id', 'body.groupIds', 200],
])('%s refuses %s beyond %i, and names the limit', async (route, path, limit) => {
  const ids = Array.from({ length: limit + 1 }, () => randomUUID());
  const { body } = await sendWith(route, path, ids);
  expect(body.fields[fieldOf(path)]).toContain(String(limit));
});

test.each(routes.filter(({ schema }) => schema?.body))(
  '$name refuses a body over 1 MiB',
  async ({ name }) => {
    const { status, body } = await sendWith(name, 'body.padding', 'x'.repeat(2 ** 20));
    expect([status, body.code]).toEqual([413, 'too_large']);
  },
);
