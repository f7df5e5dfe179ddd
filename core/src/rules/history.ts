import { HISTORY_FIELDS, type FieldChange, type Ticket } from '../api/tickets';
import type { CommandContext } from './commands';

function valueOf(ticket: Ticket, field: FieldChange['field']): string | null {
  switch (field) {
    case 'customerEmail':
      return ticket.customer.email;
    case 'customerName':
      return ticket.customer.name;
    case 'customerPhone':
      return ticket.customer.phone;
    default:
      return ticket[field];
  }
}

/** A name or phone is compared with the record at the new address. A new customer has none. */
export function changesBetween(
  before: Ticket | undefined,
  after: Ticket,
  { findCustomer }: CommandContext,
): FieldChange[] {
  const { email } = after.customer;
  const record = before?.customer.email === email ? before.customer : findCustomer(email);
  const { name, phone } = { ...after.customer, ...record };
  const start = before ?? after;
  const earlier = { ...start, customer: { ...start.customer, name, phone } };
  return HISTORY_FIELDS.map((field) => ({
    field,
    from: valueOf(earlier, field),
    to: valueOf(after, field),
  })).filter(({ from, to }) => from !== to);
}
