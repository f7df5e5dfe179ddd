import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED, ticketRecord, userRecord } from '../../../test/support/records';
import { ROLES } from '../api/people';
import { canSee } from './access';
import { alertsFor, type Happening } from './alerts';

const team = [
  ...['ann', 'bob', 'cat'].map((id) => userRecord(id, { groupIds: ['field'] })),
  userRecord('dan', { groupIds: ['billing'] }),
  userRecord('eve', { role: 'admin' }),
];
const heldBy = (assigneeId: string | null) => ticketRecord({ groupId: 'field', assigneeId });

function whoHears(happening: Partial<Happening>, users = team) {
  const alerts = alertsFor(
    { actorId: 'ann', before: undefined, after: heldBy(null), ...happening },
    users,
  );
  return alerts.map(({ userId, kind }) => `${userId} ${kind}`).join(', ');
}

const comment = (assigneeId: string, earlierCommenterIds: string[]) => ({
  before: heldBy(assigneeId),
  after: heldBy(assigneeId),
  earlierCommenterIds,
});

it.each([
  ['a new ticket in a group', {}, 'bob new_ticket, cat new_ticket'],
  [
    'a new ticket with no group',
    { after: ticketRecord() },
    'bob new_ticket, cat new_ticket, dan new_ticket, eve new_ticket',
  ],
  ['a new ticket with an assignee', { after: heldBy('bob') }, 'bob assigned, cat new_ticket'],
  ['a reassignment', { before: heldBy('bob'), after: heldBy('dan') }, 'dan assigned'],
  ['a take', { before: heldBy(null), after: heldBy('ann') }, ''],
  ['a change of another field', { before: heldBy('bob'), after: heldBy('bob') }, ''],
  ['a first comment', comment('bob', []), 'bob comment'],
  ['a later comment', comment('bob', ['ann', 'bob', 'eve']), 'bob comment, eve comment'],
  ["a comment now out of an earlier commenter's sight", comment('ann', ['dan']), ''],
])('tells the right people of %s', (_what, happening, expected) => {
  expect(whoHears(happening)).toBe(expected);
});

it('tells an assignee who has turned assignments off that the ticket is new', () => {
  const dan = userRecord('dan', { notifyAssign: false });
  expect(whoHears({ after: heldBy('dan') }, [dan])).toBe('dan new_ticket');
});

it('never alerts the actor, the deactivated, an outsider, or against a toggle', () => {
  const toggles = {
    new_ticket: 'notifyNew',
    comment: 'notifyComments',
    assigned: 'notifyAssign',
  } as const;
  const id = fc.constantFrom('ann', 'bob', 'cat');
  const ticket = fc
    .record({ groupId: fc.constantFrom('field', 'billing', null), assigneeId: fc.option(id) })
    .map(ticketRecord);
  const anyUser = fc.record({
    id,
    role: fc.constantFrom(...ROLES),
    groupIds: fc.subarray(['field', 'billing']),
    active: fc.boolean(),
    notifyNew: fc.boolean(),
    notifyComments: fc.boolean(),
    notifyAssign: fc.boolean(),
  });
  const anyHappening = fc.record({
    actorId: id,
    before: fc.option(ticket, { nil: undefined }),
    after: ticket,
    earlierCommenterIds: fc.option(fc.array(id), { nil: undefined }),
  });
  fc.assert(
    fc.property(anyUser, anyHappening, (user, happening) => {
      const [alert, ...more] = alertsFor(happening, [user]);
      fc.pre(alert !== undefined);
      expect(more).toEqual([]);
      expect(user.id).not.toBe(happening.actorId);
      expect(user).toMatchObject({ active: true, [toggles[alert.kind]]: true });
      expect(canSee(user, happening.after)).toBe(true);
    }),
    SEEDED,
  );
});
