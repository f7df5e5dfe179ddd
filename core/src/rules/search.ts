import { normaliseEmail } from '../api/fields';
import type { Customer, User } from '../api/people';
import type { Ticket } from '../api/tickets';

// Letters that people type in a plain form, and that Unicode does not decompose.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text as search compares it: without case, accents or repeated spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .normalize('NFC')
    .trim();
}

/** What a search looks through. The server stores this, so that it finds what a phone finds. */
export function ticketSearchText(ticket: Pick<Ticket, 'subject' | 'customer'>): string {
  return foldText(`${ticket.subject} ${ticket.customer.email}`);
}

const digitsOf = (text: string): string => text.replace(/\D/g, '');

export function customerSearchText({ email, name, phone }: Customer): string {
  return foldText(`${email} ${name ?? ''} ${digitsOf(phone ?? '')}`);
}

interface Search {
  /** A match holds every one of these. Empty for a blank search. */
  words: string[];
  /** The ticket that `12` or `#12` names, which comes before the other matches. */
  number: number | null;
}

export function parseSearch(typed: string): Search {
  const folded = foldText(typed.includes('@') ? normaliseEmail(typed) : typed);
  const digits = /^#? ?(\d{1,9})$/.exec(folded)?.[1];
  if (digits) return { words: [digits], number: Number(digits) };
  // As in the pasted subject of a customer's answer: `Re: [#12] No heat`.
  const quoted = /#(\d{1,9})\b/.exec(folded)?.[1];
  return { words: folded.split(' ').filter(Boolean), number: quoted ? Number(quoted) : null };
}

/** A phone number matches however it is spaced. */
export function parseCustomerSearch(typed: string): string[] {
  const digits = /^[\d\s()+./-]+$/.test(typed) ? digitsOf(typed) : '';
  return digits ? [digits] : parseSearch(typed).words;
}

export function holdsEveryWord(searchText: string, words: readonly string[]): boolean {
  return words.every((word) => searchText.includes(word));
}

export function searchUsers(users: readonly User[], typed: string): User[] {
  const { words } = parseSearch(typed);
  return users.filter(({ name, email }) => holdsEveryWord(foldText(`${name} ${email}`), words));
}
