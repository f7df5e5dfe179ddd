import type { Customer, CustomerInput } from '../api/people';

export const CUSTOMER_NAME_PLACEHOLDER = '{{name}}';

/** The record with an address, or just the ids that a new one would get. */
type KnownCustomer = Pick<Customer, 'id' | 'helpdeskId'> & Partial<Customer>;

/**
 * The customer that a new ticket is filed under.
 * A name or phone that was typed replaces the record's; a blank never erases one.
 */
export function fileUnderCustomer(input: CustomerInput, known: KnownCustomer): Customer {
  return {
    id: known.id,
    helpdeskId: known.helpdeskId,
    email: input.email,
    name: input.name ?? known.name ?? null,
    phone: input.phone ?? known.phone ?? null,
  };
}

/** The customer that a ticket moves to. What comes with the address only fills their blanks. */
export function moveToCustomer(input: CustomerInput, known: KnownCustomer): Customer {
  const { name, phone } = known;
  return fileUnderCustomer(
    { ...input, name: name ?? input.name, phone: phone ?? input.phone },
    known,
  );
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
