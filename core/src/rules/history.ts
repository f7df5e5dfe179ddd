import { HISTORY_FIELDS, type FieldChange, type Ticket } from '../api/tickets';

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

export function changesBetween(before: Ticket, after: Ticket): FieldChange[] {
  const movedToAnotherCustomer = before.customer.email !== after.customer.email;
  return HISTORY_FIELDS.filter(
    (field) => !(movedToAnotherCustomer && (field === 'customerName' || field === 'customerPhone')),
  )
    .map((field) => ({ field, from: valueOf(before, field), to: valueOf(after, field) }))
    .filter(({ from, to }) => from !== to);
}
