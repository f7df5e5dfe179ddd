import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { PRIORITIES } from '@rovedesk/core';
import { commentDraftKey, NEW_TICKET_DRAFT } from '@/features/drafts/draft';
import { addDraftPhoto, setDraftValues } from '@/features/drafts/editDraft';
import { discardAction, retryAction } from '@/features/queue/manageQueue';
import { dependentsOf, sendable } from '@/features/queue/ordering';
import { selectActions, selectActionsOf } from '@/features/queue/queueSlice';
import * as tickets from '@/features/tickets/data/ticketActions';
import { selectAllTickets } from '@/features/tickets/data/ticketSelectors';
import { createDice } from './dice';
import type { Phone } from './phone';
import type { World } from './world';

/** Everyone works on the latest few tickets, so that their changes collide. */
const BUSY_TICKETS = 12;
const LONGEST_BACKLOG = 4;

export const backlogOf = (phone: Phone) =>
  Object.values(phone.state().queue.byTicket).flatMap(sendable).length;

/** Works at random on one phone until it has queued this many actions. */
export async function workAtRandom(world: World, phone: Phone, seed: number, actions: number) {
  const { chance, pick } = createDice(seed);
  const someone = () => pick(phone.state().copy.directory?.users ?? [phone.user]).id;
  const someGroup = () => pick([null, ...world.groups]);

  async function compose(draftKey: string, send: (text: string) => unknown) {
    const text = randomUUID();
    await phone.tap(setDraftValues(draftKey, { text }));
    if (chance(0.15)) {
      const details = { fileName: 'site.jpg', width: 8, height: 8 };
      await phone.tap(addDraftPhoto(draftKey, details, world.photo));
    }
    if (await phone.tap(send(text))) phone.confirmed.add(text);
  }

  function create() {
    const input = {
      customer: {
        email: `${pick(['ann', 'bo', 'cy'])}@example.com`,
        name: pick([null, null, 'A', 'B']),
      },
      subject: 'Pump stopped',
      groupId: someGroup(),
      assigneeId: chance(0.4) ? someone() : null,
    };
    return compose(NEW_TICKET_DRAFT, (description) =>
      tickets.createTicket({ ...input, description }, NEW_TICKET_DRAFT),
    );
  }

  function comment(id: string) {
    const isPrivate = chance(0.5);
    const then = chance(0.2) ? ({ status: 'resolved' } as const) : undefined;
    return compose(commentDraftKey(id, isPrivate), (body) =>
      tickets.addComment(id, { body, isPrivate }, then),
    );
  }

  async function rename(id: string) {
    const subject = randomUUID();
    if (await phone.tap(tickets.updateTicket(id, { subject }))) phone.confirmed.add(subject);
  }

  const update = (changes) => (id: string) => phone.tap(tickets.updateTicket(id, changes()));
  const onTicket = [
    comment,
    comment,
    comment,
    rename,
    rename,
    update(() => ({ status: pick(['open', 'pending', 'resolved']) })),
    update(() => ({ priority: pick(PRIORITIES) })),
    update(() => ({ assigneeId: chance(0.6) ? someone() : null })),
    update(() => ({ groupId: someGroup() })),
    (id: string) => phone.tap(chance(0.1) ? tickets.deleteTicket(id) : tickets.takeTicket(id)),
  ];

  async function dealWithAFailure() {
    const failed = pick(selectActions(phone.state()).filter(({ failure }) => failure));
    if (!failed) return;
    if (chance(0.5)) return phone.tap(retryAction(failed.id));
    const dependents = dependentsOf(failed, selectActionsOf(phone.state(), failed.ticketId));
    for (const { id } of [failed, ...dependents]) phone.discarded.add(id);
    await phone.tap(discardAction(failed));
  }

  const upsets = {
    'spells offline': () => phone.setOffline(true),
    'server restarts': () => world.restartServer(),
    'group changes': () =>
      world.referee.db
        .updateTable('users')
        .set({ groupIds: world.groups.filter(() => chance(0.6)) })
        .where('id', '=', phone.user.id)
        .execute(),
    'ended tokens': () =>
      world.referee.db.deleteFrom('sessions').where('userId', '=', phone.user.id).execute(),
  };

  while (phone.ledger.size < actions) {
    await phone.open();
    if (phone.isOffline()) phone.setOffline(!chance(0.06));
    else if (backlogOf(phone) > LONGEST_BACKLOG) {
      await sleep(5);
      continue;
    }
    if (chance(0.04)) {
      const upset = pick(Object.keys(upsets));
      world.count(upset);
      await upsets[upset]();
    }
    if (chance(0.2)) await dealWithAFailure();
    const busy = [...selectAllTickets(phone.state())]
      .sort((a, b) => (b.number || Infinity) - (a.number || Infinity) || 0)
      .slice(0, BUSY_TICKETS);
    await (busy.length === 0 || chance(0.1) ? create() : pick(onTicket)(pick(busy).id));
  }
}
