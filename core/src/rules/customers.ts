import type { Customer, CustomerInput } from '../api/people';

export const CUSTOMER_NAME_PLACEHOLDER = '{{name}}';

/**
 * The customer that a ticket is filed under. `known` is the record with that address, if any.
 * A name or phone that was typed replaces the record's; a blank never erases one.
 */
export function fileUnderCustomer(
  input: CustomerInput,
  known: Pick<Customer, 'id' | 'helpdeskId'> & Partial<Customer>,
): Customer {
  return {
    id: known.id,
    helpdeskId: known.helpdeskId,
    email: input.email,
    name: input.name ?? known.name ?? null,
    phone: input.phone ?? known.phone ?? null,
  };
}

/** A correction of the ticket's own customer, where a blank does erase. */
export function correctCustomer(customer: Customer, input: Partial<CustomerInput>): Customer {
  const { name = customer.name, phone = customer.phone } = input;
  return { ...customer, name, phone };
}

export function customerLabel(customer: Pick<Customer, 'name' | 'email'>): string {
  return customer.name ?? customer.email;
}

/** For a customer with no name, "Hello {{name}}," becomes "Hello,". */
export function fillSavedReply(body: string, { name }: Pick<Customer, 'name'>): string {
  return body.replace(/( ?)\{\{ ?name ?\}\}/gi, (_, space: string) => (name ? space + name : ''));
}
