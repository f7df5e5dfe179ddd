import {
  commentSchema,
  customerSchema,
  listEntrySchema,
  ticketEventSchema,
  userSchema,
} from '@rovedesk/core';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';

// What the API shows of each table that also holds columns of the server's own.

export const USER_COLUMNS = userSchema.keyof().options;
export const LIST_ENTRY_COLUMNS = listEntrySchema.keyof().options;
export const CUSTOMER_COLUMNS = customerSchema.keyof().options;
export const COMMENT_COLUMNS = commentSchema.keyof().options;
export const EVENT_COLUMNS = ticketEventSchema.keyof().options;

/** Columns as one piece of text, for the hand-written statements that run on every request. */
export function columnList(columns: readonly string[], table?: string): RawBuilder<unknown> {
  return sql.raw(columns.map((column) => (table ? `${table}."${column}"` : `"${column}"`)).join());
}

export type Field = string | AliasedRawBuilder<string, string>;

// Inside JSON a time escapes the driver's parser, so PostgreSQL writes it in the API's form.
export function inJson(field: Field): unknown {
  if (typeof field !== 'string') return field;
  const asIso = `to_char("${field}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`;
  return sql.raw(field.endsWith('At') ? asIso : `"${field}"`);
}
