import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  after,
  CREATED_AT,
  NOW,
  run,
  SEEDED,
  ticketRecord,
  update,
} from '../../../test/support/records';
import { PRIORITIES, STATUSES } from '../api/tickets';
import { DAY_MS } from '../limits';
import type { Command } from './commands';
import { isOpen, timeAfter } from './lifecycle';

const reply: Command = { kind: 'comment', payload: { isPrivate: false } };
const note: Command = { kind: 'comment', payload: { isPrivate: true } };
const NO = 'refused';

// Each row lists the result from new, open, pending, resolved and closed.
describe.each<[string, Command, string[]]>([
  ['assigning', update({ assigneeId: 'bob' }), ['open', 'open', 'pending', 'resolved', NO]],
  ['taking', { kind: 'take' }, ['open', 'open', 'pending', 'resolved', NO]],
  ['a public reply', reply, ['open', 'open', 'pending', 'open', NO]],
  ['a private note', note, ['new', 'open', 'pending', 'resolved', NO]],
  ['a photo', { kind: 'attach' }, ['new', 'open', 'pending', 'resolved', NO]],
  ['resending a reply', { kind: 'resend' }, ['new', 'open', 'pending', 'resolved', NO]],
  ['a new priority', update({ priority: 'high' }), ['new', 'open', 'pending', 'resolved', NO]],
  ['setting new', update({ status: 'new' }), ['new', NO, NO, NO, NO]],
  ['setting open', update({ status: 'open' }), ['open', 'open', 'open', 'open', NO]],
  ['setting pending', update({ status: 'pending' }), ['pending', 'pending', 'pending', NO, NO]],
  ['resolving', update({ status: 'resolved' }), [...Array(4).fill('resolved'), NO]],
  ['closing by hand', update({ status: 'closed' }), [NO, NO, NO, NO, NO]],
  ['closing after a week', { kind: 'close' }, [NO, NO, NO, 'closed', NO]],
  ['a deactivation', { kind: 'release' }, ['open', 'open', 'open', NO, NO]],
])('%s', (_name, command, results) => {
  it.each(STATUSES.map((from, index) => [from, results[index]] as const))(
    'from %s: %s',
    (status, result) => {
      const outcome = run(ticketRecord({ status }), command, {
        now: timeAfter(CREATED_AT, 7 * DAY_MS),
      });
      expect(outcome.refusal?.status ?? outcome.ticket.status).toBe(result === NO ? 409 : result);
    },
  );
});

describe('a resolved ticket', () => {
  const resolve = update({ status: 'resolved', resolutionNote: 'New roller.' });
  const resolved = after(ticketRecord({ status: 'pending', assigneeId: 'bob' }), resolve);

  it('holds the time and the note, which a second resolve keeps', () => {
    expect(resolved).toMatchObject({ resolvedAt: NOW, resolutionNote: 'New roller.' });
    expect(after(resolved, update({ status: 'resolved' }), { now: timeAfter(NOW, DAY_MS) })).toBe(
      resolved,
    );
  });

  it.each([
    ['by hand', update({ status: 'open' })],
    ['by a reply', reply],
  ])('loses both when reopened %s, and an assignee who has left', (_how, reopen) => {
    expect(after(resolved, reopen)).toMatchObject({
      resolvedAt: null,
      resolutionNote: null,
      assigneeId: 'bob',
    });
    expect(after({ ...resolved, assigneeId: 'gus' }, reopen).assigneeId).toBeNull();
  });

  it('does not close a millisecond early', () => {
    const now = timeAfter(NOW, 7 * DAY_MS - 1);
    expect(run(resolved, { kind: 'close' }, { actor: null, now }).refusal?.status).toBe(409);
  });

  it('goes back to pending on an undo, unless someone has reopened it', () => {
    const undo = update({ status: 'pending', onlyIf: { status: 'resolved' } });
    expect(after(resolved, undo)).toMatchObject({ status: 'pending', resolvedAt: null });
    expect(run(after(resolved, reply), undo).refusal?.code).toBe('changed_since');
  });
});

it('keeps a ticket consistent through any commands, whatever the clock does', () => {
  const status = fc.constantFrom(...STATUSES);
  const changes = fc.record(
    {
      status,
      priority: fc.constantFrom(...PRIORITIES),
      assigneeId: fc.constantFrom('ann', 'bob', 'gus', 'nobody', null),
      resolutionNote: fc.constantFrom('Done.', null),
      onlyIf: fc.record({ status }, { requiredKeys: [] }),
    },
    { requiredKeys: [] },
  );
  const command = fc.oneof(
    changes.map(update),
    status.map((to) => update({ status: to })),
    fc.constantFrom<Command>(reply, note, { kind: 'take' }, { kind: 'close' }, { kind: 'release' }),
  );
  const steps = fc.array(fc.tuple(command, fc.integer({ min: -10, max: 10 })), { minLength: 20 });

  fc.assert(
    fc.property(steps, (commands) => {
      let ticket = ticketRecord();
      for (const [next, days] of commands) {
        const before = Object.freeze(ticket);
        const outcome = run(before, next, { now: timeAfter(NOW, days * DAY_MS) });
        if (outcome.refusal || outcome.ticket === before) continue;
        ticket = outcome.ticket;
        expect(before.status).not.toBe('closed');
        expect(ticket.revision).toBe(before.revision + 1);
        expect(ticket.updatedAt > before.updatedAt).toBe(true);
        expect(ticket.resolvedAt === null).toBe(isOpen(ticket));
        expect(ticket.status === 'new' ? [null] : ['ann', 'bob', null]).toContain(
          ticket.assigneeId,
        );
        if (isOpen(ticket)) expect(ticket.resolutionNote).toBeNull();
      }
    }),
    SEEDED,
  );
});
