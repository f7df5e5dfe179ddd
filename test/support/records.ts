import {
  applyCommand,
  type Command,
  type CommandContext,
  type Customer,
  type Ticket,
  type User,
} from '@rovedesk/core';

// Plain records for the tests of core's rules, which need no database.

export const CREATED_AT = '2027-03-01T09:00:00.000Z';
export const NOW = '2027-03-02T12:00:00.000Z';
export const SEEDED = { seed: 20270301, numRuns: 300 };

export const userRecord = (id: string, fields: Partial<User> = {}): User => ({
  id,
  helpdeskId: 'harbour',
  email: `${id}@harbour.example`,
  name: id.replace(/^./, (first) => first.toUpperCase()),
  role: 'agent',
  groupIds: [],
  active: true,
  signature: null,
  notifyNew: true,
  notifyComments: true,
  notifyAssign: true,
  notifyByEmail: true,
  createdAt: CREATED_AT,
  ...fields,
});

export const CASEY: Customer = {
  id: 'casey',
  helpdeskId: 'harbour',
  email: 'casey@customer.example',
  name: 'Casey Müller',
  phone: '+49 (30) 555-0142',
};

export const ticketRecord = (fields: Partial<Ticket> = {}): Ticket => ({
  id: `ticket-${fields.number ?? 1}`,
  helpdeskId: 'harbour',
  number: 1,
  subject: 'The printer is jammed',
  description: 'Paper sticks in tray two.',
  status: 'new',
  priority: 'normal',
  typeId: null,
  categoryId: null,
  groupId: null,
  assigneeId: null,
  customerId: CASEY.id,
  customer: CASEY,
  creatorId: 'ann',
  dueAt: '2027-03-04T09:00:00.000Z',
  dueSetByHand: false,
  resolvedAt: fields.status === 'resolved' || fields.status === 'closed' ? CREATED_AT : null,
  resolutionNote: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  updatedById: 'ann',
  revision: 1,
  ...fields,
});

const TEAM = [userRecord('ann'), userRecord('bob'), userRecord('gus', { active: false })];

/** Runs a command as Ann, on a team where Bob is active and Gus is deactivated. */
export const run = (
  ticket: Ticket | undefined,
  command: Command,
  context: Partial<CommandContext> = {},
) =>
  applyCommand(ticket, command, {
    helpdeskId: 'harbour',
    actor: userRecord('ann'),
    now: NOW,
    findUser: (id) => TEAM.find((user) => user.id === id),
    findCustomer: (email) => (email === CASEY.email ? CASEY : { id: 'newcomer' }),
    ...context,
  });

/** The ticket after a command that must be accepted. */
export function after(...args: Parameters<typeof run>): Ticket {
  const outcome = run(...args);
  if (outcome.refusal) throw new Error(`Refused: ${outcome.refusal.message}`);
  return outcome.ticket;
}

export const update = (payload: Extract<Command, { kind: 'update' }>['payload']): Command => ({
  kind: 'update',
  payload,
});
