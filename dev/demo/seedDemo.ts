import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Priority, type Status, type User } from '@rovedesk/core';
import { attachPhoto } from '@rovedesk/server/attachments/attachPhoto';
import { openDatabase, type Db } from '@rovedesk/server/db/database';
import { migrate } from '@rovedesk/server/db/migrate';
import type { Services } from '@rovedesk/server/http/routes';
import { createPushSender } from '@rovedesk/server/push/pushSender';
import { commentWrite } from '@rovedesk/server/tickets/comments';
import type { TicketWrite } from '@rovedesk/server/tickets/ticketWrite';
import { writeTicket } from '@rovedesk/server/tickets/writeTicket';
import { drawGauge } from './gaugePhoto';
import { BILLING_STORIES, CUSTOMERS, FIELD_STORIES, NOTES } from './stories';
import { seedTeam, type Team } from './team';

const STORIES = [...FIELD_STORIES, ...BILLING_STORIES];
const TICKETS = 2 * STORIES.length;
const PRIORITIES: Priority[] = ['normal', 'high', 'normal', 'urgent', 'low', 'normal', 'high'];
const LIVE_STATUSES: Status[] = ['open', 'new', 'open', 'pending', 'open'];

const inTurn = <Item>(items: readonly Item[], turn: number): Item => items[turn % items.length]!;

/** Plays one ticket's life through the server's own rules. The higher `age`, the older it is. */
async function playTicket(
  services: Omit<Services, 'clock'>,
  team: Team,
  age: number,
): Promise<void> {
  const story = inTurn(STORIES, age * 7);
  const [name, mailbox, site] = inTurn(CUSTOMERS, age);
  const [subject, description, reply, resolutionNote] = story.map((text) =>
    text.replace('@', site),
  ) as typeof story;
  const isField = FIELD_STORIES.includes(story);
  const { groupId, typeId, agents } = isField ? team.field : team.billing;
  const agent = inTurn(agents, age);
  const status = age >= 53 ? 'closed' : age >= 32 ? 'resolved' : inTurn(LIVE_STATUSES, age);

  let time = Date.now() - (1 + age ** 3 / 500 + age / 3) * HOUR_MS;
  const past = { ...services, clock: { now: () => new Date(time).toISOString() } };
  const ticketId = randomUUID();
  async function write(actor: User | null, step: Pick<TicketWrite, 'command'>): Promise<void> {
    await writeTicket(past, { ...step, ticketId, actor, jobs: [] });
    time += 11 * MINUTE_MS;
  }

  const customer = {
    email: `${mailbox}@example.com`,
    name,
    phone: `07700 900${100 + (age % CUSTOMERS.length) * 37}`,
  };
  const routing = {
    groupId,
    typeId,
    categoryId: inTurn(team.categoryIds, age),
    priority: inTurn(PRIORITIES, age),
  };
  const payload = { id: ticketId, customer, subject, description, ...routing };
  await write(team.manager, { command: { kind: 'create', payload } });
  if (isField && /boiler|pump|hot water/i.test(subject)) {
    const path = join(tmpdir(), `${ticketId}.jpg`);
    await drawGauge(path, age * 3 - 110);
    await attachPhoto(past, { ticketId, actor: team.manager }, { fileName: 'gauge.jpg', path });
    await rm(path);
  }
  if (status === 'new') return;

  await write(team.manager, { command: { kind: 'update', payload: { assigneeId: agent.id } } });
  await write(agent, commentWrite(agent, { body: reply, isPrivate: false }));
  if (age % 4 === 0) {
    await write(
      team.manager,
      commentWrite(team.manager, { body: inTurn(NOTES, age), isPrivate: true }),
    );
  }
  if (status === 'open') return;
  if (status === 'pending')
    return write(agent, { command: { kind: 'update', payload: { status } } });

  await write(agent, {
    command: { kind: 'update', payload: { status: 'resolved', resolutionNote } },
  });
  time += 7 * DAY_MS;
  if (status === 'closed') await write(null, { command: { kind: 'close' } });
}

/** Leaves only the last few hours' alerts unread, and no mail to be sent. */
async function settleThePast(db: Db): Promise<void> {
  await db
    .updateTable('comments')
    .set({ delivery: 'sent' })
    .where('isPrivate', '=', false)
    .execute();
  const lately = new Date(Date.now() - 3 * HOUR_MS).toISOString();
  await db
    .updateTable('notifications')
    .set((row) => ({ shown: true, read: row('createdAt', '<', lately).$castTo<boolean>() }))
    .execute();
}

/** Fills a database with a heating firm's helpdesk, unless it already holds one. */
export async function seedDemo(databaseUrl: string): Promise<void> {
  const database = openDatabase(databaseUrl);
  const { db } = database;
  await migrate(database);
  if (!(await db.selectFrom('helpdesks').select('id').executeTakeFirst())) {
    const mailer = { send: async () => undefined };
    const services = { db, mailer, pushSender: createPushSender(database) };
    const team = await seedTeam(db, new Date(Date.now() - 30 * DAY_MS).toISOString());
    for (let age = TICKETS - 1; age >= 0; age -= 1) await playTicket(services, team, age);
    await settleThePast(db);
  }
  await database.close();
}
