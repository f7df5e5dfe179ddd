import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CASEY, NOW, SEEDED, ticketRecord, userRecord } from '../../../test/support/records';
import type { Ticket } from '../api/tickets';
import { listTickets } from './listing';
import { customerSearchText, holdsEveryWord, parseCustomerSearch } from './search';

const search = (q: string, ...tickets: Partial<Ticket>[]) =>
  listTickets(tickets.map(ticketRecord), { q }, userRecord('ann'), NOW).map(({ number }) => number);

it.each([
  ['Müller', 'muller'],
  ['Muller', 'MÜLLER'],
  ['王經理', '經理'],
  ['Hauptstraße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İzmir', 'izmir'],
  ["Won't start", 'won’t'],
  ['ＶＰＮ down', 'vpn'],
  ['The printer is jammed', '  jam   PRINT '],
  ['Anything', 'ey@custom'],
  ['Anything', 'Casey M <Casey@Customer.example>'],
])('finds "%s" by "%s"', (subject, q) => {
  expect(search(q, { subject })).toEqual([1]);
});

it.each(['printer toner', '%', 'p_inter', '.*'])('finds no jammed printer by "%s"', (q) => {
  expect(search(q, { subject: 'The printer is jammed' })).toEqual([]);
});

it.each(['12', '#12', ' # 12 ', '１２'])('puts ticket 12 first for "%s"', (q) => {
  const later = { number: 13, subject: 'Room 120', updatedAt: NOW };
  expect(search(q, later, { number: 12 }, { number: 112 })).toEqual([12, 13]);
});

it.each(['Re: [#12] No heat', '#12 printer'])('finds the ticket that "%s" names', (q) => {
  const quoting = { number: 13, subject: q, updatedAt: NOW };
  expect(search(q, quoting, { number: 12 }, { number: 1, subject: 'Room 12' })).toEqual([12, 13]);
});

it('finds a subject by any part of it, in either case', () => {
  const text = fc.string({ unit: fc.constantFrom(..."aZ éÜßøİıΣςЙ經が😀'-") });
  fc.assert(
    fc.property(text, text, text, (lead, part, trail) => {
      const subject = lead + part + trail;
      expect(search(part.toUpperCase(), { subject })).toEqual([1]);
      expect(search(part.toLowerCase(), { subject })).toEqual([1]);
    }),
    SEEDED,
  );
});

it.each([
  ['muller casey', true],
  ['CASEY@', true],
  ['555 01 42', true],
  ['+4930', true],
  ['555 0143', false],
])('suggests Casey for "%s": %s', (typed, suggested) => {
  expect(holdsEveryWord(customerSearchText(CASEY), parseCustomerSearch(typed))).toBe(suggested);
});
