import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { openDatabase } from '@rovedesk/server/db/database';
import { migrate } from '@rovedesk/server/db/migrate';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';
const MIGRATIONS = new URL('../../server/src/db/migrations/', import.meta.url);

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

function urlOf(name: string) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

async function onServer(work: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await work(client).finally(() => client.end());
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
  return { name, url: urlOf(name), drop };
}

/** A throwaway database with no tables. */
export const createEmptyDatabase = () => cloneDatabase('template0');

/** A throwaway database, migrated and holding no helpdesk. */
export async function createTestDatabase() {
  await onServer(ensureTemplate);
  return cloneDatabase(TEMPLATE);
}
