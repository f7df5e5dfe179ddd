import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveWebApp } from '@rovedesk/server/web/webApp';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../support/server';

const pieces = [
  '..%2f',
  '%2e%2e%2f',
  '..%5c',
  '/',
  '%2f',
  '.',
  '%00',
  '%',
  'index.html/',
  'a'.repeat(300),
];
const oddFolder = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 3 });

test('no address under /app fails the server or reads a file outside the web build', async () => {
  const server = await createTestServer();
  const folder = await mkdtemp(join(tmpdir(), 'rovedesk-'));
  onTestFinished(() => server.close());
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'web'));
  await writeFile(join(folder, 'web', 'index.html'), 'The app');
  await writeFile(join(folder, 'private.txt'), 'Not for visitors');
  await serveWebApp(server.app, join(folder, 'web'));

  expect((await server.app.inject('/app/index.html')).body).toBe('The app');
  const property = fc.asyncProperty(oddFolder, async (path) => {
    const { statusCode } = await server.app.inject(`/app/${path}private.txt`);
    expect([400, 403, 404]).toContain(statusCode);
  });
  await fc.assert(property, { seed: 20_270_107, numRuns: 300 });
});
