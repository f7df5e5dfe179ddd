import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type { Database } from './database';
import * as tables from './migrations/001-tables';
import * as changeLog from './migrations/002-change-log';

const MIGRATIONS = { '001-tables': tables, '002-change-log': changeLog };

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrate({ db, pool }: Database): Promise<void> {
  await db.transaction().execute(async (turn) => {
    await sql`select pg_advisory_xact_lock(hashtext('rovedesk migrations'))`.execute(turn);
    await runMigrations({ pgPool: pool });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}
