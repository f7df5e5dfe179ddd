import { sql, type RawBuilder } from 'kysely';

// Conditions on the "searchText" of tickets and of customers.

export const holdsWord = (word: string): RawBuilder<boolean> =>
  sql`strpos("searchText", ${word}) > 0`;

/** The trigram index can answer this one. */
export const fitsPattern = (pattern: string): RawBuilder<boolean> =>
  sql`"searchText" like ${pattern}`;

/**
 * The parts of the words that the index can look up: runs of three or more letters or digits.
 * Most addresses end alike, so their ending would cost much and rule out little.
 */
export function indexPatterns(words: readonly string[]): string[] {
  return words
    .map((word) => word.replace(/(@[^.]+)\..*/, '$1'))
    .flatMap((word) => word.match(/[\p{L}\p{N}]{3,}/gu) ?? [])
    .map((run) => `%${run}%`);
}
