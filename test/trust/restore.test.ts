import { execFileSync } from 'node:child_process';
import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { createEmptyDatabase } from '../support/database';
import { runDueJobs } from '../support/jobs';
import { createTestServer } from '../support/server';
import { createTicket, syncPages } from '../support/tickets';
import { createUsedHelpdesk, readEverything, UNSENT_REPLY } from './usedHelpdesk';

const original = await createTestServer();
afterAll(original.close);
const { admin } = await createUsedHelpdesk(original);
const backedUp = await readEverything(original.as(admin));
const syncedBefore = await syncPages(original.as(admin));
const dump = execFileSync('pg_dump', ['--format=custom', original.databaseUrl]);
await createTicket(original.as(admin), { subject: 'Made after the dump' });
const syncedAfter = await syncPages(original.as(admin), syncedBefore.cursor);

let restored, api;
beforeEach(async () => {
  const database = await createEmptyDatabase();
  execFileSync('pg_restore', ['--no-owner', `--dbname=${database.url}`], { input: dump });
  restored = await createTestServer({}, database);
  api = restored.as(admin);
});
afterEach(() => restored.close());

test('a restored dump holds every ticket and photo, and sends the mail that was waiting', async () => {
  expect(Object.keys(backedUp).filter((path) => path.startsWith('/attachments/'))).toHaveLength(4);
  expect(await readEverything(api)).toEqual(backedUp);
  await runDueJobs(restored);
  const toCustomers = restored.mails.filter(({ replyTo }) => replyTo);
  expect(toCustomers).toMatchObject([{ text: `${UNSENT_REPLY.body}\n` }]);
});

test('a phone that last synced before the dump just carries on', async () => {
  const { id } = await createTicket(api);
  const { pages } = await syncPages(api, syncedBefore.cursor);
  expect(pages).toMatchObject([{ reset: false, tickets: [{ id, number: 4 }] }]);
});

test.each([
  ['fall short of', 0],
  ['just reach', 1],
  ['have passed', 3],
])(
  'a phone that synced after the dump resyncs when new writes %s its cursor',
  async (_, writes) => {
    for (let made = 0; made < writes; made++) await createTicket(api);
    const { pages, tickets } = await syncPages(api, syncedAfter.cursor);
    expect(pages[0].reset).toBe(true);
    expect(tickets).toHaveLength(2 + writes);
    expect(tickets).toEqual(expect.arrayContaining((await api.get('/tickets')).body.items));
  },
);
