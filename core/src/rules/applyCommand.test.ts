import { describe, expect, it } from 'vitest';
import {
  after,
  CASEY,
  NOW,
  run,
  ticketRecord,
  update,
  userRecord,
} from '../../../test/support/records';
import { ticketInput } from '../../../test/support/tickets';
import type { NewTicket } from '../api/ticketWrites';
import { UNNUMBERED, type Command } from './commands';

const create = (fields?: Partial<NewTicket>): Command => ({
  kind: 'create',
  payload: { ...ticketInput(fields), id: 'fresh' },
});

describe('a new ticket', () => {
  it('is new, normal and unnumbered, or open if it has an assignee', () => {
    expect(after(undefined, create())).toMatchObject({
      status: 'new',
      priority: 'normal',
      number: UNNUMBERED,
      creatorId: 'ann',
      createdAt: NOW,
    });
    expect(after(undefined, create({ assigneeId: 'bob' })).status).toBe('open');
  });

  it('joins the customer with that address, and erases nothing of theirs', () => {
    const customer = { email: CASEY.email, name: null, phone: '555' };
    expect(after(undefined, create({ customer })).customer).toEqual({ ...CASEY, phone: '555' });
  });

  it("keeps in its history what it replaced in an existing customer's record", () => {
    const changesFor = (customer) => run(undefined, create({ customer })).changes;
    expect(changesFor({ email: CASEY.email, name: 'Kit', phone: CASEY.phone })).toEqual([
      { field: 'customerName', from: CASEY.name, to: 'Kit' },
    ]);
    expect(changesFor({ email: CASEY.email })).toEqual([]);
    expect(changesFor({ email: 'kit@customer.example', name: 'Kit' })).toEqual([]);
  });

  it('comes once, before any other command', () => {
    expect(run(ticketRecord(), create()).refusal?.code).toBe('id_in_use');
    expect(run(undefined, { kind: 'take' }).refusal?.status).toBe(404);
  });
});

describe('the due time', () => {
  it.each([
    ['urgent', '2027-03-02T16:00:00.000Z'],
    ['high', '2027-03-03T12:00:00.000Z'],
    ['normal', '2027-03-05T12:00:00.000Z'],
    ['low', '2027-03-09T12:00:00.000Z'],
  ] as const)('has a default for %s priority', (priority, dueAt) => {
    expect(after(undefined, create({ priority })).dueAt).toBe(dueAt);
  });

  it('follows a new priority from the creation time, even after being saved untouched', () => {
    const saved = after(ticketRecord(), update({ subject: 'Jam', dueAt: ticketRecord().dueAt }));
    expect(after(saved, update({ priority: 'urgent' })).dueAt).toBe('2027-03-01T13:00:00.000Z');
  });

  it.each([
    ['given at creation', after(undefined, create({ dueAt: NOW })), NOW],
    ['set later', after(ticketRecord(), update({ dueAt: NOW })), NOW],
    ['cleared', after(ticketRecord(), update({ dueAt: null })), null],
  ])('ignores the priority once %s', (_how, ticket, dueAt) => {
    expect(after(ticket, update({ priority: 'urgent' })).dueAt).toBe(dueAt);
  });
});

describe('assignment', () => {
  const bobs = ticketRecord({ status: 'open', assigneeId: 'bob' });

  it.each([
    ['gus', 'Gus is deactivated. Choose someone else.'],
    ['nobody', 'There is no such user.'],
  ])('is refused to %s', (assigneeId, message) => {
    expect(run(undefined, create({ assigneeId })).refusal?.fields).toEqual({ assigneeId: message });
    expect(run(bobs, update({ assigneeId })).refusal?.fields).toEqual({ assigneeId: message });
  });

  it('tells the loser of a take who won, and lets the last assign win', () => {
    expect(run(bobs, { kind: 'take' }).refusal?.message).toBe('Bob already has this ticket.');
    expect(after(bobs, update({ assigneeId: 'ann' })).assigneeId).toBe('ann');
  });

  it('undoes a take only while the taker still has the ticket', () => {
    const undo = update({ assigneeId: null, onlyIf: { assigneeId: 'ann' } });
    expect(after(after(ticketRecord(), { kind: 'take' }), undo).assigneeId).toBeNull();
    expect(run(bobs, undo).refusal?.code).toBe('changed_since');
  });

  it('ends with a deactivation', () => {
    expect(after(bobs, { kind: 'release' }).assigneeId).toBeNull();
  });
});

describe('history', () => {
  it('lists what changed, side effects included, and nothing else', () => {
    expect(run(ticketRecord(), update({ assigneeId: 'bob', priority: 'normal' }))).toMatchObject({
      changes: [
        { field: 'assigneeId', from: null, to: 'bob' },
        { field: 'status', from: 'new', to: 'open' },
      ],
    });
  });

  it("shows a correction of the customer's record, where a blank erases", () => {
    expect(run(ticketRecord(), update({ customer: { phone: null } }))).toMatchObject({
      ticket: { customer: { ...CASEY, phone: null } },
      changes: [{ field: 'customerPhone', from: CASEY.phone, to: null }],
    });
  });

  it('shows a move to another customer as one change', () => {
    const email = 'kit@customer.example';
    expect(run(ticketRecord(), update({ customer: { email } }))).toMatchObject({
      ticket: { customerId: 'newcomer', customer: { email, name: null, phone: null } },
      changes: [{ field: 'customerEmail', from: CASEY.email, to: email }],
    });
  });

  it('names a new customer in a move, and renames no existing one', () => {
    const kit = { email: 'kit@customer.example', name: 'Kit' };
    const { ticket, changes } = run(ticketRecord(), update({ customer: kit }));
    expect(ticket.customer).toMatchObject(kit);
    expect(changes).toMatchObject([{ field: 'customerEmail' }]);
    expect(run(ticket, update({ customer: { email: CASEY.email, name: 'C.' } }))).toMatchObject({
      ticket: { customer: CASEY },
      changes: [{ field: 'customerEmail' }],
    });
  });
});

it('lets only an admin delete, and even a closed ticket', () => {
  const refusals = (['agent', 'manager', 'admin'] as const).map((role) => {
    const actor = userRecord('ann', { role });
    return run(ticketRecord({ status: 'closed' }), { kind: 'delete' }, { actor }).refusal?.status;
  });
  expect(refusals).toEqual([403, 403, undefined]);
});
