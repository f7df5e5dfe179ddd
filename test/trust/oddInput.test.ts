import { randomUUID } from 'node:crypto';
import { API_HEADER, apiErrorSchema } from '@rovedesk/core';
import { encodeCursor } from '@rovedesk/server/http/cursor';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { formOf } from '../support/photos';
import { createTicket } from '../support/tickets';
import { AWKWARD_VALUES, damaged, oddValue, pathsIn, replacedAt } from './oddValues';
import { serverWithRoutes } from './routeTable';
import { validRequests } from './validRequests';

const { server, routes } = await serverWithRoutes();
const { team, requests } = await validRequests(server);
afterAll(() => server.close());

const SEEDED = { seed: 20_270_107, numRuns: 30 };
const ODD_HEADERS = [
  ...['text/plain', 'application/json; charset=utf-16', 'multipart/form-data', ';', ''].map(
    (type) => ({ 'content-type': type }),
  ),
  ...['', 'é', 'k'.repeat(256), `'"\\`].map((key) => ({ 'idempotency-key': key })),
  { 'content-encoding': 'gzip' },
  { 'accept-encoding': 'br;q=x, ,*' },
];

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

const asFields = (fields) =>
  Object.entries(typeof fields === 'string' ? { [fields]: '' } : (fields ?? {}))
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, Buffer.isBuffer(value) ? value : asText(value)]);

async function encode({ method, url }, { id = randomUUID(), query, body, form }) {
  const path = url.replace(/:\w+/g, encodeURIComponent(asText(id)));
  const content = form
    ? new Response(formOf(Object.fromEntries(asFields(form))))
    : Response.json(body ?? null);
  return {
    method,
    url: `${path}?${new URLSearchParams(asFields(query))}`,
    headers: Object.fromEntries(content.headers),
    payload: Buffer.from(await content.arrayBuffer()),
  };
}

/** Sends the request as an admin. It must succeed, or be refused in the API's own form. */
async function expectClearAnswer(request, sent?) {
  const token = request.url.includes('sign-out') ? await team.signIn(team.admin) : team.admin.token;
  const headers = { ...request.headers, authorization: `Bearer ${token}` };
  const reply = await server.app.inject({ ...request, headers });
  const label = JSON.stringify(sent)?.slice(0, 200);
  expect(reply.statusCode, label).toBeLessThan(500);
  expect(reply.headers, label).toHaveProperty(API_HEADER);
  return reply.statusCode < 400 ? undefined : apiErrorSchema.parse(reply.json());
}

// HEAD shares its route with GET, and the push socket has tests of its own.
const tested = routes.filter(({ name }) => !/^(HEAD|OPTIONS) |\/push$/.test(name));

describe.each(tested)('$name', (route) => {
  const valid = { ...(route.url.includes(':') && { id: randomUUID() }), ...requests[route.name] };
  const paths = pathsIn(valid);

  test('accepts the input that the odd requests are made from', async () => {
    expect((await expectClearAnswer(await encode(route, valid)))?.code).not.toBe('invalid');
    if (route.schema?.querystring) expect(valid).toHaveProperty('query');
  });

  if (paths.length > 0) {
    test('answers clearly whatever a field holds', async () => {
      const examples = paths.flatMap((path) => AWKWARD_VALUES.map((value) => [path, value]));
      const property = fc.asyncProperty(
        fc.constantFrom(...paths),
        oddValue,
        async (path, value) => {
          await expectClearAnswer(await encode(route, replacedAt(valid, path, value)));
        },
      );
      await fc.assert(property, { ...SEEDED, examples, numRuns: examples.length + SEEDED.numRuns });
    });
  }

  test('answers clearly to damaged bytes, odd headers and broken escapes', async () => {
    const request = await encode(route, valid);
    for (const odd of ODD_HEADERS) {
      await expectClearAnswer({ ...request, headers: { ...request.headers, ...odd } }, odd);
    }
    for (const odd of ['%?', '%00?', '%c0%af?', '?q=%ff%&', '?q=a&q=b&cursor[]=1&__proto__=1&']) {
      await expectClearAnswer({ ...request, url: request.url.replace('?', odd) }, odd);
    }
    const property = fc.asyncProperty(damaged(request.payload), async (payload) => {
      await expectClearAnswer({ ...request, payload });
    });
    await fc.assert(property, SEEDED);
  });
});

test('an altered cursor gets a clear answer', async () => {
  const colleague = server.as(await team.addUser());
  await Promise.all(Array.from({ length: 51 }, () => createTicket(colleague)));

  for (const list of [
    '/tickets?',
    '/tickets?sort=due',
    '/tickets?sort=priority',
    '/notifications?',
    '/sync?',
  ]) {
    const { body } = await server.as(team.admin).get(list);
    const cursor = [
      JSON.parse(Buffer.from(body.nextCursor ?? body.cursor, 'base64url').toString()),
    ];
    for (const path of pathsIn(cursor)) {
      for (const value of AWKWARD_VALUES) {
        const [altered = null] = replacedAt(cursor, path, value);
        await expectClearAnswer({ url: `${list}&cursor=${encodeCursor(altered)}` }, [
          list,
          path,
          value,
        ]);
      }
    }
  }
});
