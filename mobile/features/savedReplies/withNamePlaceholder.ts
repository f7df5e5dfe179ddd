import { CUSTOMER_NAME_PLACEHOLDER } from '@rovedesk/core';

const LETTER = /\p{L}/u;

/** Keeps one customer's name out of a reply that is saved for all. "Ann" spares "Annual". */
export function withNamePlaceholder(text: string, name: string | null): string {
  if (!name) return text;
  return text.replaceAll(name, (_, at: number) => {
    const neighbours = text.charAt(at - 1) + text.charAt(at + name.length);
    return LETTER.test(neighbours) ? name : CUSTOMER_NAME_PLACEHOLDER;
  });
}
