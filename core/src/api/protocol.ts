import * as z from 'zod';

/** On every API reply, so that the app can tell ours from a captive portal's or a proxy's. */
export const API_HEADER = 'rovedesk-api';
export const API_VERSION = '1';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each invalid field, by its dotted path, such as `customer.email`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export const cursorField = z.string().max(500).optional();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

// Replies describe ids and times without checking their format: the server made them,
// and a phone reads thousands at every start.
export const id = z.string().meta({ format: 'uuid' });
export const time = z.string().meta({ format: 'date-time' });
