import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { openDatabase } from '@rovedesk/server/db/database';
import { migrate } from '@rovedesk/server/db/migrate';
import type pg from 'pg';
import { databaseUrl, onServer } from '../../dev/database';

const MIGRATIONS = new URL('../../server/src/db/migrations/', import.meta.url);

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Named for the migrations' text, so that runs on different code never share a template. */
function templateName() {
  const hash = createHash('sha256');
  for (const file of readdirSync(MIGRATIONS)) hash.update(readFileSync(new URL(file, MIGRATIONS)));
  return `rovedesk_template_${hash.digest('hex').slice(0, 12)}`;
}
const TEMPLATE = templateName();

async function ensureTemplate(client: pg.Client) {
  await client.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE]);
  const found = await client.query('select from pg_database where datname = $1', [TEMPLATE]);
  if (found.rowCount) return;
  // Built under another name, so that an interrupted run leaves no half-made template.
  const draft = await createEmptyDatabase();
  const database = openDatabase(draft.url);
  await migrate(database).finally(database.close);
  await client.query(`alter database ${draft.name} rename to ${TEMPLATE}`);
}

async function cloneDatabase(template: string): Promise<TestDatabase> {
  const name = `rovedesk_test_${randomBytes(6).toString('hex')}`;
  await onServer((client) => client.query(`create database ${name} template ${template}`));
  const drop = () =>
    onServer((client) => client.query(`drop database if exists ${name} with (force)`));
  return { name, url: databaseUrl(name), drop };
}

/** A throwaway database with no tables. */
export const createEmptyDatabase = () => cloneDatabase('template0');

/** A throwaway database, migrated and holding no helpdesk. */
export async function createTestDatabase() {
  await onServer(ensureTemplate);
  return cloneDatabase(TEMPLATE);
}
