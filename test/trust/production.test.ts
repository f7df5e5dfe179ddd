import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { openMailbox, signInCodeIn } from '../../dev/mailbox';
import { createEmptyDatabase } from '../support/database';
import { freePort } from '../support/freePort';
import { spawnServer } from './serverProcess';

const BUNDLE = `index-${'0'.repeat(32)}.js`;

it('names each setting that is missing or wrong, without its value', async () => {
  const server = spawnServer({
    DATABASE_URL: 'mysql://me:hunter2@db',
    SMTP_URL: '',
    MAIL_FROM: '',
    PUBLIC_URL: ' ',
  });
  expect(await server.exitCode()).toBe(1);
  expect(server.output()).toMatch(
    /DATABASE_URL is not valid.*SMTP_URL is missing.*MAIL_FROM is missing.*PUBLIC_URL is missing/s,
  );
  expect(server.output()).not.toContain('hunter2');
});

describe('the production server on a new database', () => {
  let database, mailbox, webRoot, server, url;

  beforeAll(async () => {
    [database, mailbox] = await Promise.all([createEmptyDatabase(), openMailbox()]);
    webRoot = await mkdtemp(join(tmpdir(), 'rovedesk-web-'));
    await writeFile(join(webRoot, 'index.html'), 'the app');
    await writeFile(join(webRoot, BUNDLE), '');
    const PORT = String(await freePort());
    url = `http://127.0.0.1:${PORT}`;
    server = spawnServer({
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'desk@harbour.example',
      PUBLIC_URL: 'https://desk.harbour.example',
      HOST: '127.0.0.1',
      PORT,
      TRUST_PROXY: 'loopback',
      LOG_LEVEL: 'info',
      WEB_ROOT: webRoot,
    });
    await vi.waitFor(() => fetch(`${url}/health`), { timeout: 55_000, interval: 200 });
  });

  afterAll(async () => {
    await server.kill();
    await Promise.all([database.drop(), mailbox.close(), rm(webRoot, { recursive: true })]);
  });

  it('serves the app at / and at its deep links, under a strict content policy', async () => {
    for (const path of ['/', '/app/tickets/12', '/app/sign-in/ann@example.com']) {
      const reply = await fetch(url + path, { headers: { accept: 'text/html' } });
      expect(await reply.text()).toBe('the app');
      expect(reply.headers.get('cache-control')).toBe('no-cache');
      expect(reply.headers.get('content-security-policy')).toContain(
        "default-src 'none';script-src 'self';",
      );
    }
    expect((await fetch(`${url}/app/${BUNDLE}`)).headers.get('cache-control')).toContain(
      'immutable',
    );
    expect((await fetch(`${url}/app/gone.js`)).status).toBe(404);
  });

  it('describes its API from the schemas', async () => {
    const { paths } = await (await fetch(`${url}/openapi.json`)).json();
    const { requestBody, security } = paths['/tickets'].post;
    expect(requestBody.content['application/json'].schema.required).toContain('subject');
    expect(security).toEqual([{ token: [] }]);
  });

  it('logs the client behind the proxy but no code, token or ticket text, and stops cleanly', async () => {
    const headers = {
      'content-type': 'application/json',
      'x-forwarded-for': '203.0.113.7',
      authorization: '',
    };
    const post = (path, body) =>
      fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    const email = 'ada@harbour.example';
    await post('/auth/code', { email });
    const code = signInCodeIn(await mailbox.next(email));
    headers.authorization = `Bearer ${(await (await post('/auth/verify', { email, code })).json()).token}`;
    const { token } = await (await post('/setup', { name: 'Harbour', timeZone: 'UTC' })).json();
    headers.authorization = `Bearer ${token}`;
    await post('/tickets', {
      customer: { email },
      subject: 'Confidential',
      description: 'Confidential',
    });
    expect(
      (await (await fetch(`${url}/tickets?q=Confidential`, { headers })).json()).items,
    ).toHaveLength(1);

    await server.kill('SIGTERM');
    expect(await server.exitCode()).toBe(0);
    const lines = server
      .output()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.map(({ req }) => req)).toContainEqual({
      method: 'GET',
      url: '/tickets',
      remoteAddress: '203.0.113.7',
    });
    for (const secret of [`"${code}"`, token, email, 'Confidential'])
      expect(server.output()).not.toContain(secret);
  });
});
