import * as z from 'zod';
import { LIMITS } from '../limits';

function codePointLength(text: string): number {
  return Array.from(text).length;
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

function boundedText(max: number, tidy: (text: string) => string): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input == null ? 'This is required.' : 'Must be text.') })
    .overwrite(tidy)
    .refine((text) => !UNSTORABLE.test(text), "This holds a character that can't be saved.")
    .refine(
      (text) => text.length <= max || codePointLength(text) <= max,
      `Use at most ${max.toLocaleString('en')} characters.`,
    )
    .meta({ maxLength: max });
}

/** One line: pasted line breaks and tabs become a space. */
export const line = (max: number): z.ZodString =>
  boundedText(max, (text) => text.replace(/[\t-\r\u0085\u2028\u2029]+/g, ' ').trim());

export const paragraphs = (max: number): z.ZodString =>
  boundedText(max, (text) => text.replace(/\r\n?/g, '\n').trim());

/** Text that may be left out, or cleared with null or blanks. */
export const clearable = (
  text: z.ZodString,
): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  text
    .nullable()
    .transform((value) => value || null)
    .optional();

const unescapeAscii = (text: string): string => text.replace(/%[2-7][\da-f]/gi, decodeURIComponent);

/** The bare address in whatever was typed or pasted, such as `Ann <Ann@Example.com>`. */
export function normaliseEmail(typed: string): string {
  const text = typed.replace(/\p{Cf}/gu, '').normalize('NFKC');
  return (/^[^<]*<([^<>]*)>[^@]*$/.exec(text)?.[1] ?? text)
    .trim()
    .replace(/^mailto:\s*([^?]*)[\s\S]*/i, (_, address: string) => unescapeAscii(address))
    .replace(/[,;]$/, '')
    .trimEnd()
    .toLowerCase();
}

/** The name in a pasted `Ann Lee <ann@example.com>`, if there is one. */
export function nameBesideEmail(typed: string): string {
  return (/^([^<@]*)<[^<>]+>/.exec(typed)?.[1] ?? '').replaceAll('"', '').trim();
}

const EMAIL =
  /^(?!\.)(?!.*\.[.@])[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const emailField = z
  .string('Enter an e-mail address.')
  .overwrite(normaliseEmail)
  .min(1, { error: 'Enter an e-mail address.', abort: true })
  .max(LIMITS.email, { error: `Use at most ${LIMITS.email} characters.`, abort: true })
  .refine((address) => !/@.+[\s,;].*@/.test(address), {
    error: 'Enter just one address.',
    abort: true,
  })
  .refine((address) => EMAIL.test(address), 'Enter a valid e-mail address, like ann@example.com.');

export const idField = z.guid('Must be a UUID.').toLowerCase();

/** Any ISO 8601 time, rewritten in UTC so that times compare as text. */
export const timeField = z.iso
  .datetime({ offset: true, abort: true, error: 'Must be an ISO 8601 time with a zone.' })
  .refine((time) => time >= '1970' && time < '9999', {
    error: 'Use a year from 1970 to 9998.',
    abort: true,
  })
  .transform((time) => new Date(time).toISOString());

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneField = line(LIMITS.name).refine(
  isTimeZone,
  'Choose a time zone, like Europe/Berlin.',
);
