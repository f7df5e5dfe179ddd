import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type * as z from 'zod';
import { ticketInput } from '../../../test/support/tickets';
import { newCommentSchema, newTicketSchema, ticketChangesSchema } from './ticketWrites';

const problems = (schema: z.ZodType, input: unknown) =>
  schema.safeParse(input).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

it.each([
  ['subject: Enter a subject.', { subject: ' \n ' }],
  ['subject: Use at most 200 characters.', { subject: 'a'.repeat(201) }],
  ['description: Enter a description.', { description: '' }],
  ['customer.email: Enter an e-mail address.', { customer: { email: '' } }],
  [
    'attachmentIds: You can attach up to 5 photos.',
    { attachmentIds: Array.from({ length: 6 }, () => randomUUID()) },
  ],
])('refuses a ticket with "%s"', (problem, fields) => {
  expect(problems(newTicketSchema, ticketInput(fields))).toEqual([problem]);
});

it('takes a comment of 1 to 10,000 characters', () => {
  const ofLength = (length: number) =>
    problems(newCommentSchema, { body: '😀'.repeat(length), isPrivate: true });
  expect(ofLength(0)).toEqual(['body: Write something first.']);
  expect(ofLength(10_000)).toBeUndefined();
  expect(ofLength(10_001)).toEqual(['body: Use at most 10,000 characters.']);
});

it('never guesses whether a comment is private', () => {
  expect(problems(newCommentSchema, { body: 'Hello' })).toEqual([
    expect.stringMatching(/^isPrivate/),
  ]);
});

it('adds no field to a change', () => {
  expect(ticketChangesSchema.parse({ customer: { name: ' ' } })).toStrictEqual({
    customer: { name: null },
  });
});
