/**
 * Records by id, in up to 256 shards. A change copies and stores one shard,
 * so it costs about the same however many records there are.
 */
export type Table<Row> = Record<string, Record<string, Row>>;

// The end of a UUID is random in every version of it.
const shardOf = (id: string): string => id.slice(-2);

export function rowOf<Row>(table: Table<Row>, id: string): Row | undefined {
  return table[shardOf(id)]?.[id];
}

export function putRow<Row>(table: Table<Row>, id: string, row: Row): void {
  (table[shardOf(id)] ??= {})[id] = row;
}

export function dropRow<Row>(table: Table<Row>, id: string): void {
  delete table[shardOf(id)]?.[id];
}

export function allRows<Row>(table: Table<Row>): Row[] {
  return Object.values(table).flatMap((shard) => Object.values(shard));
}

export function allIds<Row>(table: Table<Row>): string[] {
  return Object.values(table).flatMap((shard) => Object.keys(shard));
}

export function changedKeys<Value>(
  before: Record<string, Value> = {},
  after: Record<string, Value> = {},
): string[] {
  if (before === after) return [];
  return [
    ...Object.keys(before).filter((key) => !(key in after)),
    ...Object.keys(after).filter((key) => before[key] !== after[key]),
  ];
}

/** The records that were added, replaced or dropped. Only shards that differ are read. */
export function changedIds<Row>(before: Table<Row>, after: Table<Row>): string[] {
  return changedKeys(before, after).flatMap((shard) => changedKeys(before[shard], after[shard]));
}
