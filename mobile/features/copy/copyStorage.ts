import { directorySchema, ticketSchema } from '@rovedesk/core';
import * as z from 'zod';
import type { Services } from '@/services/Services';
import type { SliceStorage } from '@/store/persistence';
import { decodeRow, encodeRow } from '@/store/storedFormat';
import { copyMetaSchema, EMPTY_COPY, savedTimelineSchema, type CopyState } from './copyState';
import type { Table } from './table';

const PREFIX = 'copy/';
const META_KEY = `${PREFIX}meta`;
const DIRECTORY_KEY = `${PREFIX}directory`;
const TABLES = ['tickets', 'timelines', 'seen'] as const;

function decodeCopy(rows: Map<string, string>): { copy: CopyState; whole: boolean } {
  let rowsRead = 0;
  function read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const value = decodeRow(rows.get(key), schema);
    if (value !== undefined) rowsRead += 1;
    return value;
  }
  function readTable<Row>(name: (typeof TABLES)[number], row: z.ZodType<Row>): Table<Row> {
    const prefix = `${PREFIX}${name}/`;
    const shardSchema = z.record(z.string(), row);
    const table: Table<Row> = {};
    for (const key of rows.keys()) {
      const shard = key.startsWith(prefix) && read(key, shardSchema);
      if (shard) table[key.slice(prefix.length)] = shard;
    }
    return table;
  }
  const copy: CopyState = {
    ...EMPTY_COPY,
    tickets: readTable('tickets', ticketSchema),
    timelines: readTable('timelines', savedTimelineSchema),
    seen: readTable('seen', z.string()),
    directory: read(DIRECTORY_KEY, directorySchema) ?? null,
    meta: read(META_KEY, copyMetaSchema) ?? EMPTY_COPY.meta,
  };
  return { copy, whole: rowsRead === rows.size };
}

function changedRecords(before: CopyState, after: CopyState): Record<string, string | null> {
  const rows: Record<string, string | null> = {};
  function compare(key: string, old: unknown, current: unknown): void {
    if (old !== current) rows[key] = current ? encodeRow(current) : null;
  }
  compare(DIRECTORY_KEY, before.directory, after.directory);
  for (const name of TABLES.filter((each) => before[each] !== after[each])) {
    for (const shard of new Set([...Object.keys(before[name]), ...Object.keys(after[name])])) {
      compare(`${PREFIX}${name}/${shard}`, before[name][shard], after[name][shard]);
    }
  }
  return rows;
}

/**
 * Stores the shards that changed, and the cursor only after them. Of several browser tabs,
 * one writes: a mix of two copies would have records older than its cursor.
 */
export function createCopyStorage({ storage, tabs }: Services): SliceStorage<CopyState> {
  /** Undefined when this tab can't vouch for what the disk holds. */
  let onDisk: CopyState | undefined;
  let latest = EMPTY_COPY;

  async function erase(): Promise<void> {
    await storage.write({ [META_KEY]: null });
    const keys = await storage.keys(PREFIX);
    await storage.write(Object.fromEntries(keys.map((key) => [key, null])));
  }

  async function load(): Promise<CopyState> {
    const leading = await tabs.tryToLead();
    const { copy, whole } = decodeCopy(await storage.read(PREFIX));
    if (!whole) return { ...copy, meta: { ...copy.meta, cursor: null } };
    if (leading) onDisk = copy;
    return copy;
  }

  async function save(): Promise<void> {
    if (!(await tabs.tryToLead())) return;
    const [before, after] = [onDisk, latest];
    const cursorIsVoid = before?.generation !== after.generation;
    if (!before) await erase();
    else if (cursorIsVoid) await storage.write({ [META_KEY]: null });
    const records = changedRecords(before ?? EMPTY_COPY, after);
    if (Object.keys(records).length > 0) await storage.write(records);
    if (cursorIsVoid || before.meta !== after.meta) {
      await storage.write({ [META_KEY]: encodeRow(after.meta) });
    }
    onDisk = after;
  }

  return {
    getItem: () => tabs.exclusive(PREFIX, load),
    setItem(_key, state) {
      // redux-persist goes on changing the object that it hands over.
      latest = { ...state };
      return tabs.exclusive(PREFIX, save);
    },
    removeItem: () => tabs.exclusive(PREFIX, erase),
  };
}
