import { openDatabase } from '@rovedesk/server/db/database';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openMailbox } from '../../dev/mailbox';
import { cutConnections } from '../support/cutConnections';
import { createTestDatabase } from '../support/database';
import { environmentFor } from '../support/deployment';
import { freePort } from '../support/freePort';
import { createHelpdesk } from '../support/helpdesk';
import { spawnServer } from './serverProcess';
import { startWriteLoad } from './writeLoad';

vi.setConfig({ testTimeout: 240_000 });

let stored, database, mailbox, environment, server, load;

beforeEach(async () => {
  [stored, mailbox] = await Promise.all([createTestDatabase(), openMailbox()]);
  database = openDatabase(stored.url, 1);
  const { admin } = await createHelpdesk(database.db);
  environment = environmentFor(stored.url, mailbox.url, await freePort());
  server = spawnServer(environment);
  load = startWriteLoad(environment.PUBLIC_URL, admin.token);
});

afterEach(async () => {
  await Promise.all([load.abandon(), server.kill(), mailbox.close(), database.close()]);
  await stored.drop();
});

async function until(condition) {
  await vi.waitUntil(() => server.hasCrashed() || condition(), { timeout: 180_000, interval: 20 });
  expect(server.hasCrashed()).toBe(false);
}

function moreWrites() {
  const goal = load.acknowledged.length + 10;
  return until(() => load.acknowledged.length >= goal);
}

/** At this moment a job has handed its mail over, and has yet to record that. */
const mailInFlight = () => new Promise((resolve) => mailbox.subscribe(resolve));

async function expectNothingLost() {
  const rowsOf = async (query) => (await query.execute(database.db)).rows;
  await moreWrites();
  await load.finish();
  await until(async () => (await rowsOf(sql`select from graphile_worker.jobs`)).length === 0);

  const written = load.acknowledged.toSorted((a, b) => a.ticket.number - b.ticket.number);
  expect(written.map(({ ticket }) => ticket.number)).toEqual(written.map((_, index) => index + 1));
  expect(
    await rowsOf(sql`select tickets.id, number, body, delivery
      from tickets left join comments on "ticketId" = tickets.id order by number`),
  ).toEqual(
    written.map(({ ticket: { id, number }, comment: { body, isPrivate } }) => ({
      id,
      number,
      body,
      delivery: isPrivate ? null : 'sent',
    })),
  );

  // The mail that was in flight goes again, under the same Message-ID.
  const mails = new Map(mailbox.messages.map(({ messageId, text }) => [messageId, text.trim()]));
  const replies = written.flatMap(({ comment }) => (comment.isPrivate ? [] : comment.body));
  expect([...mails.values()].sort()).toEqual(replies.sort());
}

test('killed under load, the server keeps every acknowledged write and finishes its jobs', async () => {
  for (let kills = 0; kills < 2; kills++) {
    await moreWrites();
    await mailInFlight();
    await server.kill();
    server = spawnServer(environment);
  }
  await expectNothingLost();
});

test('cut off from its database under load, the server loses nothing and recovers by itself', async () => {
  for (let cuts = 0; cuts < 4; cuts++) {
    await moreWrites();
    await mailInFlight();
    expect(await cutConnections(stored.url)).toBeGreaterThan(1);
  }
  await expectNothingLost();
});
