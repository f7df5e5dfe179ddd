import {
  countWorkload,
  FILTERS,
  filtersFor,
  HOUR_MS,
  listTickets,
  PRIORITIES,
  SORTS,
  STATUSES,
  timeAfter,
} from '@rovedesk/core';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/support/server';
import { storeVariants } from '../../../test/support/storedTickets';
import { createTicket } from '../../../test/support/tickets';

const SEED = 20270107;
const NOW = '2027-03-01T12:00:00.000Z';

const server = await createTestServer();
server.clock.set(NOW);
const team = await server.createHelpdesk();
const asAdmin = server.as(team.admin);
afterAll(() => server.close());

const idsOf = (records) => records.map((record) => record.id);
const groupIds = idsOf(await Promise.all(['A', 'B', 'C'].map(team.addGroup)));
const typeIds = idsOf([await team.addEntry('types', 'Fault')]);
const viewers = [
  team.admin,
  await team.addUser({ name: 'a manager', role: 'manager', groupIds: groupIds.slice(0, 2) }),
  await team.addUser({ name: 'an agent', groupIds: groupIds.slice(2) }),
  await team.addUser({ name: 'an agent in no group' }),
];
const firstTickets = [];
for (const email of ['ann@example.com', 'joann@example.com', 'zoë_12@shop.example']) {
  firstTickets.push(await createTicket(asAdmin, { customer: { email } }));
}
const customers = firstTickets.map((ticket) => ticket.customer);

const oneOf = (values) => fc.constantFrom(...values);
const phrase = (words, maxLength) =>
  fc.array(oneOf(words), { minLength: 1, maxLength }).map((chosen) => chosen.join(' '));
// Few distinct times, so that ties and the very moment of falling due are common.
const time = fc.integer({ min: -4, max: 4 }).map((hours) => timeAfter(NOW, hours * HOUR_MS));

const variant = fc.record({
  subject: phrase(
    ['Müller', '王經理', 'Straße', 'PUMP', '100%', 'a_b', 'c\\d', 'room 12', 'O’Neil'],
    3,
  ),
  status: oneOf(STATUSES),
  priority: oneOf(PRIORITIES),
  groupId: oneOf([null, ...groupIds]),
  typeId: oneOf([null, ...typeIds]),
  assigneeId: oneOf([null, ...idsOf(viewers)]),
  customer: oneOf(customers),
  dueAt: fc.option(time, { freq: 3 }),
  updatedAt: time,
});
const variants = fc.sample(fc.noBias(variant), { seed: SEED, numRuns: 400 });
const tickets = [...firstTickets, ...(await storeVariants(server.db, firstTickets[0], variants))];

const TYPED = [
  'muller',
  '經理',
  'STRASSE',
  'pu',
  '%',
  '_',
  '\\',
  '12',
  '#12',
  '#3',
  "o'neil",
  'absent',
  ' ',
  'Ann@Example.com',
  'zoe',
  'example',
];
const seldom = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 7 }, arbitrary);
const anyQuery = fc.record({
  filter: oneOf([undefined, ...FILTERS]),
  sort: oneOf([undefined, ...SORTS]),
  q: fc.option(phrase(TYPED, 2), { nil: undefined, freq: 3 }),
  status: seldom(oneOf(STATUSES)),
  priority: seldom(oneOf(PRIORITIES)),
  groupId: seldom(oneOf(groupIds)),
  typeId: seldom(oneOf(typeIds)),
  assigneeId: seldom(oneOf(idsOf(viewers))),
  customerId: seldom(oneOf(idsOf(customers))),
});

async function everyPage(viewer, query) {
  const params = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await server.as(viewer).get(`/tickets?${params}&cursor=${cursor}`);
    if (body.nextCursor) expect(body.items).toHaveLength(50);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

describe.each(viewers)('for $name', (viewer) => {
  const filters = [undefined, ...filtersFor(viewer)];
  const numbersOf = (list) => list.map((ticket) => ticket.number);

  test('every filter in every order is the list that a phone makes', async () => {
    for (const query of filters.flatMap((filter) => SORTS.map((sort) => ({ filter, sort })))) {
      expect(await everyPage(viewer, query)).toEqual(listTickets(tickets, query, viewer, NOW));
    }
  });

  test('any search and narrowing finds what a phone finds', async () => {
    const property = fc.asyncProperty(fc.noBias(anyQuery), async (query) => {
      fc.pre(filters.includes(query.filter));
      const expected = listTickets(tickets, query, viewer, NOW);
      expect(numbersOf(await everyPage(viewer, query))).toEqual(numbersOf(expected));
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  test('the counts are those that a phone makes', async () => {
    const { body } = await server.as(viewer).get('/tickets/counts');
    expect(new Set(body.items)).toEqual(new Set(countWorkload(tickets, viewer, NOW)));
  });
});

test.each(['12', '#12'])(
  'a search for %s has ticket 12 first, then the other matches',
  async (q) => {
    const [first, ...others] = await everyPage(team.admin, { q });
    expect(first.number).toBe(12);
    expect(others.length).toBeGreaterThan(50);
  },
);

test.each([
  ['muller', 'Müller'],
  ['經理', '王經理'],
  ['%', '100%'],
])('a search for %s finds just the subjects with %s', async (q, word) => {
  const expected = tickets.filter((ticket) => ticket.subject.includes(word));
  expect(expected).not.toEqual([]);
  expect(new Set(idsOf(await everyPage(team.admin, { q })))).toEqual(new Set(idsOf(expected)));
});

test('a damaged cursor is refused by name', async () => {
  expect((await asAdmin.get('/tickets?cursor=abc')).body.fields).toHaveProperty('cursor');
});
