import { readdirSync, readFileSync } from 'node:fs';
import { openDatabase } from '@rovedesk/server/db/database';
import { enqueueJob } from '@rovedesk/server/db/jobs';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import release from '../../package.json';
import { createEmptyDatabase } from '../support/database';
import { runDueJobs } from '../support/jobs';
import { createTestServer } from '../support/server';
import { createTicket, syncPages } from '../support/tickets';
import { postUnsentReply, readEverything, UNSENT_REPLY } from './usedHelpdesk';

const FIXTURES = new URL('../fixtures/', import.meta.url);
const read = (file) => readFileSync(new URL(file, FIXTURES), 'utf8');
const dumps = readdirSync(FIXTURES).filter((file) => file.endsWith('.sql'));

const STRUCTURE = sql`
  select indexdef from pg_indexes where schemaname = 'public'
  union select concat_ws(' ', table_name, column_name, udt_name, is_nullable)
    from information_schema.columns where table_schema = 'public'
  order by 1`;

test('this release has a database fixture, which `npm run fixture:database` makes', () => {
  expect(dumps).toContain(`database-${release.version}.sql`);
});

test.each(dumps)('%s opens whole, and work carries on where it stopped', async (dump) => {
  const { madeAt, token, cursor, openTicketId, jobs, replies } = JSON.parse(
    read(dump.replace(/sql$/, 'json')),
  );
  const database = await createEmptyDatabase();
  const { pool, close } = openDatabase(database.url);
  await pool.query(read(dump)).finally(close);
  const server = await createTestServer({}, database);
  onTestFinished(server.close);
  server.clock.set(madeAt);
  const api = server.as({ token });

  // They differ if a released migration was edited, where a new one was needed.
  const fresh = await createTestServer();
  onTestFinished(fresh.close);
  expect(await STRUCTURE.execute(server.db)).toEqual(await STRUCTURE.execute(fresh.db));

  expect(await readEverything(api)).toMatchObject(replies);
  expect((await api.get('/tickets?q=muller')).body.items).toMatchObject([{ number: 1 }]);

  const { id, number } = await createTicket(api);
  expect(number).toBe(4);
  expect((await syncPages(api, cursor)).tickets).toContainEqual(expect.objectContaining({ id }));

  expect((await postUnsentReply(api, openTicketId)).status).toBe(201);
  for (const job of jobs) await enqueueJob(server.db, job);
  await runDueJobs(server);
  expect(server.mails).toMatchObject([{ text: `${UNSENT_REPLY.body}\n` }]);
});
