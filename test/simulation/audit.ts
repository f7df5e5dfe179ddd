import { isDeepStrictEqual } from 'node:util';
import { unsentPhotoName } from '@/features/copy/photoNames';
import { allRows, rowOf } from '@/features/copy/table';
import { blockerOf } from '@/features/queue/ordering';
import { photosOf, type PendingAction } from '@/features/queue/pendingAction';
import { selectActions, selectActionsOf } from '@/features/queue/queueSlice';
import type { Phone } from './phone';
import type { World } from './world';

/** The unique text or id by which an action's effect is found on the server, if it has one. */
function markOf(action: PendingAction) {
  if (action.kind === 'create') return action.payload.description;
  if (action.kind === 'comment') return action.payload.body;
  if (action.kind === 'attach') return action.payload.photo.id;
  return action.kind === 'update' ? action.payload.subject : undefined;
}

const EFFECTS = `
  select mark, count(*)::int as times, min(revision) as revision from (
    select description as mark, 1 as revision from tickets
    union all select body, revision from comments
    union all select id::text, revision from attachments
    union all select change->>'to', revision from ticket_events, json_array_elements(changes::json) change
      where change->>'field' = 'subject'
  ) effects group by mark`;

const SERVER_FAULTS = {
  'Ticket numbers have a gap': `
    select from helpdesks where "nextTicketNumber" - 1 <>
      (select count(*) from tickets) + (select count(*) from deleted_tickets)`,
  'A notification was doubled': `
    select from notifications n group by "userId", "ticketId", kind having count(*) > case kind
      when 'new_ticket' then 1
      when 'comment' then
        (select count(*) from comments c where c."ticketId" = n."ticketId" and "authorId" <> n."userId")
      else 1 + (select count(*) from ticket_events e, json_array_elements(changes::json) change
        where e."ticketId" = n."ticketId" and change->>'to' = n."userId"::text) end`,
  'Mail jobs are not one for each reply and one for each photo': `
    select from comments c left join (
      select payload->>'commentId' as id, count(*) as jobs from graphile_worker._private_jobs group by 1
    ) queued on queued.id = c.id::text where coalesce(jobs, 0) <>
      (not "isPrivate")::int + (select count(*) from attachments where "commentId" = c.id)`,
};

function* auditQueue(phone: Phone, effects: Map<string, { times; revision }>, deleted, keys) {
  const state = phone.state();
  const queued = new Set(selectActions(state).map(({ id }) => id));
  for (const action of selectActions(state)) {
    const shown = action.failure ?? blockerOf(action, selectActionsOf(state, action.ticketId));
    if (!shown) yield `A ${action.kind} is stuck without being shown as failed`;
  }
  for (const { id } of photosOf(selectActions(state))) {
    if (!phone.disk.files.has(unsentPhotoName(id))) yield 'A queued photo lost its file';
  }

  const written = new Set<string | undefined>();
  const lastRevision = new Map<string, number>();
  for (const { action, refusal } of phone.ledger.values()) {
    const { id, kind, ticketId } = action;
    const mark = markOf(action);
    written.add(mark);
    if (deleted.has(ticketId)) continue;
    const { times = 0, revision } = mark ? (effects.get(mark) ?? {}) : { times: +keys.has(id) };
    if (times > 1) yield `A ${kind} was applied more than once`;
    if (times > 0 && refusal === 'id_in_use') yield `A ${kind} was applied, yet was refused`;
    if (times > 0 && queued.has(id)) yield `A ${kind} was applied, yet shows as unsent`;
    if (times === 0 && !queued.has(id) && !phone.discarded.has(id)) yield `A ${kind} was lost`;
    // Photos, and field changes retried after a refusal, are the two that may be overtaken.
    if (!revision || kind === 'attach' || (kind === 'update' && refusal)) continue;
    if (phone.discarded.has(id)) continue;
    if (revision <= (lastRevision.get(ticketId) ?? 0)) yield `A ${kind} arrived out of order`;
    lastRevision.set(ticketId, revision);
  }
  for (const mark of phone.confirmed) {
    if (!written.has(mark)) yield 'An action was confirmed without being on the disk';
  }
}

async function* auditCopy(world: World, phone: Phone) {
  const api = world.referee.as({ token: await world.team.signIn(phone.user) });
  const { copy } = phone.state();
  let visible = 0;
  for (let query = ''; query !== '?cursor=null';) {
    const { items, nextCursor } = (await api.get(`/tickets${query}`)).body;
    query = `?cursor=${encodeURIComponent(nextCursor)}`;
    visible += items.length;
    for (const ticket of items) {
      if (!isDeepStrictEqual(rowOf(copy.tickets, ticket.id), ticket)) {
        yield `The saved #${ticket.number} differs from the server's`;
      }
      if (ticket.assigneeId !== phone.user.id) continue;
      const { comments, attachments, events, revision } = (await api.get(`/tickets/${ticket.id}`))
        .body;
      if (
        !isDeepStrictEqual(rowOf(copy.timelines, ticket.id), {
          comments,
          attachments,
          events,
          revision,
        })
      ) {
        yield `The saved timeline of #${ticket.number} differs from the server's`;
      }
    }
  }
  if (allRows(copy.tickets).length !== visible)
    yield 'The copy holds a ticket that is out of sight';
}

/** Every way in which the helpdesk and its phones, now at rest, break a promise. */
export async function audit(world: World, phones: Phone[]) {
  const select = async (query: string) => (await world.referee.database.pool.query(query)).rows;
  const effects = new Map((await select(EFFECTS)).map((row) => [row.mark, row]));
  const deleted = new Set((await select('select id from deleted_tickets')).map(({ id }) => id));
  const keys = new Set((await select('select key from idempotency_keys')).map(({ key }) => key));

  const faults: string[] = [];
  for (const [fault, query] of Object.entries(SERVER_FAULTS)) {
    if ((await select(query)).length > 0) faults.push(fault);
  }
  for (const phone of phones) {
    faults.push(...auditQueue(phone, effects, deleted, keys));
    for await (const fault of auditCopy(world, phone)) faults.push(fault);
  }
  return faults;
}
