import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createEmptyDatabase } from '../../../test/support/database';
import { openDatabase } from './database';
import { enqueueJob } from './jobs';
import { migrate } from './migrate';

const { url, name, drop } = await createEmptyDatabase();
const processes = [1, 2, 3].map(() => openDatabase(url, 3));
const { db } = processes[0];
afterAll(async () => {
  await Promise.all(processes.map((database) => database.close()));
  await drop();
});

test('processes that start together migrate once', async () => {
  await Promise.all(processes.map(migrate));
  expect(await db.selectFrom('sync_state').select('position').execute()).toEqual([{ position: 0 }]);
});

test('a job exists only if its transaction commits', async () => {
  await migrate(processes[0]);
  const job = { name: 'mail_reply', payload: { commentId: 'any' } };
  for (const [end, jobs] of Object.entries({ rollback: 0, commit: 1 })) {
    const trx = await db.startTransaction().execute();
    await enqueueJob(trx, job);
    await trx[end]().execute();
    expect((await sql`select from graphile_worker.jobs`.execute(db)).rows).toHaveLength(jobs);
  }
});

test("times are read in UTC whatever the database's own zone", async () => {
  await sql`alter database ${sql.id(name)} set timezone = 'Asia/Kathmandu'`.execute(db);
  const later = openDatabase(url, 1);
  processes.push(later);
  for (const time of ['2027-01-07T22:33:22.000Z', '2027-01-07T00:00:00.120Z']) {
    const { rows } = await sql`select ${time}::timestamptz(3) as time`.execute(later.db);
    expect(rows).toEqual([{ time }]);
  }
});
