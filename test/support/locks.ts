import { setTimeout } from 'node:timers/promises';
import type { Db } from '@rovedesk/server/db/database';
import { sql } from 'kysely';

/** Holds `first` uncommitted until `waiters` connections started by `second` are blocked on it. */
export async function raceBehind<Result>(
  db: Db,
  first: (trx: Db) => Promise<unknown>,
  second: () => Promise<Result>,
  waiters = 1,
) {
  const blocked = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const { result } = await db.transaction().execute(async (trx) => {
    await first(trx);
    const result = second();
    while ((await blocked.execute(db)).rows.length < waiters) await setTimeout(10);
    return { result };
  });
  return result;
}
