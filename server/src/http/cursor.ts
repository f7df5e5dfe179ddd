import type * as z from 'zod';
import { invalidField } from './errors';

export const encodeCursor = (value: unknown): string =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** Undefined for text that is not a cursor of this shape. */
export function decodeCursor<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

/** Where a page of a list starts: undefined for the first, and a 400 for a damaged cursor. */
export function pageStart<Value>(schema: z.ZodType<Value>, cursor?: string): Value | undefined {
  if (!cursor) return undefined;
  const start = decodeCursor(schema, cursor);
  if (start === undefined) throw invalidField('cursor', 'Use the nextCursor of the page before.');
  return start;
}
