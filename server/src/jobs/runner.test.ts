import { afterEach, beforeEach, expect, test } from 'vitest';
import { PUBLIC_URL } from '../../../test/support/jobs';
import { createMailingServer } from '../../../test/support/mailingServer';
import { uploaderFor } from '../../../test/support/photos';
import { createTicket } from '../../../test/support/tickets';
import { startJobs } from './runner';

const REPLIES = 8;
let server;

// With its photo, each reply has two jobs that could send it.
beforeEach(async () => {
  server = await createMailingServer();
  const api = server.as(server.admin);
  const { id } = await createTicket(api);
  for (let made = 0; made < REPLIES; made++) {
    const reply = await api.post(`/tickets/${id}/comments`, { body: 'Done', isPrivate: false });
    await uploaderFor(server.app, server.admin)(id, { commentId: reply.body.id });
  }
});
afterEach(() => server.close());

function start() {
  const { databaseUrl, services, app } = server;
  return startJobs({ ...services, databaseUrl, publicUrl: PUBLIC_URL, log: app.log });
}
const nextMail = () => server.mailbox.next('casey@customer.example');

test('two runners send each reply once between them', async () => {
  const runners = [start(), start()];
  for (let received = 0; received < REPLIES; received++) await nextMail();
  await Promise.all(runners.map((runner) => runner.stop()));
  await server.runJobs();
  expect(server.mailbox.messages).toHaveLength(REPLIES);
});

test('a stop finishes the jobs in hand and leaves the rest for the next start', async () => {
  const runner = start();
  await nextMail();
  await runner.stop();
  expect(await server.runJobs()).not.toEqual([]);
  expect(server.mailbox.messages).toHaveLength(REPLIES);
});
