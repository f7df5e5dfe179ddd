import { API_HEADER, API_VERSION, apiErrorSchema } from '@rovedesk/core';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { createTicket } from '../../../test/support/tickets';

const server = await createTestServer();
const { admin } = await server.createHelpdesk();
afterAll(() => server.close());

const post = (payload, type = 'application/json') => ({
  method: 'POST',
  url: '/tickets',
  headers: { authorization: `Bearer ${admin.token}`, 'content-type': type },
  payload,
});

test.each([
  ['no token', { url: '/tickets' }, 401],
  ['an unknown route', { url: '/nowhere' }, 404],
  ['a broken address', { url: '/tickets/%zz' }, 400],
  ['broken JSON', post('{'), 400],
  ['no body', post(''), 400],
  ['an oversized body', post(JSON.stringify('x'.repeat(2 ** 21))), 413],
  ['a body that is not JSON', post('hello', 'text/plain'), 415],
])('%s gets an error in the common form, marked as ours', async (_, request, status) => {
  const reply = await server.app.inject(request);
  expect(reply.statusCode).toBe(status);
  expect(reply.headers[API_HEADER]).toBe(API_VERSION);
  expect(apiErrorSchema.strict().safeParse(reply.json()).success).toBe(true);
});

test('a page on another origin may send writes and read the mark on a refusal', async () => {
  const origin = 'http://localhost:8081';
  const preflight = await server.as().send('OPTIONS', '/me', undefined, {
    origin,
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization,idempotency-key',
  });
  expect(preflight.headers['access-control-allow-methods']).toContain('PATCH');
  expect(preflight.headers['access-control-allow-headers']).toContain('idempotency-key');
  const refusal = await server.as().get('/me', { origin });
  expect(refusal.headers['access-control-expose-headers']).toContain(API_HEADER);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a request with no body may still call itself %s',
  async (type) => {
    const client = server.as(admin);
    const { id } = await createTicket(client);
    const reply = await client.post(`/tickets/${id}/take`, undefined, { 'content-type': type });
    expect(reply.body.assigneeId).toBe(admin.id);
  },
);
