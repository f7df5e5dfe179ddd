import * as z from 'zod';

/** Every row on the phone is `{ version, value }`. A change of shape raises this and migrates. */
const FORMAT_VERSION = 1;

const envelope = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

export function encodeRow(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Undefined for a row that is missing, damaged, or of a version that this release doesn't know. */
export function decodeRow<Value>(
  row: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(envelope.parse(JSON.parse(row ?? '')).value);
  } catch {
    return undefined;
  }
}
