import {
  Kysely,
  PostgresDialect,
  type Compilable,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** The connections behind `db`, for the job runner and for LISTEN. */
  pool: pg.Pool;
  close: () => Promise<void>;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
// From `2027-01-07 22:33:22.1+00` to ISO 8601, without the cost of a Date for each.
types.setTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
  (text) => `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`,
);

const SESSION_SETTINGS = `set timezone = 'UTC'; set datestyle = 'ISO'; set jit = off`;

const statementNames = new Map<string, string>();

function clientForKysely(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values?: unknown[]): unknown =>
    client.query({ text, values, types, name: statementNames.get(text) });
  return { query, release: client.release } as PostgresPoolClient;
}

export function openDatabase(url: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // A lost connection fails its query and leaves the pool. Unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const close = (): Promise<void> => pool.end();
  const connect = (): Promise<PostgresPoolClient> => pool.connect().then(clientForKysely);
  const dialect = new PostgresDialect({ pool: { connect, end: close } });
  return { db: new Kysely<Tables>({ dialect }), pool, close };
}

/** Runs a query that each connection plans once. Its text must take only a few forms. */
export async function runPrepared<Row>(
  db: Db,
  query: RawBuilder<Row> | Compilable<Row>,
): Promise<Row[]> {
  const compiled = query.compile(db);
  if (!statementNames.has(compiled.sql)) {
    statementNames.set(compiled.sql, `rovedesk_${statementNames.size}`);
  }
  return (await db.executeQuery(compiled)).rows;
}

const hasCode = (error: unknown, code: string): error is pg.DatabaseError =>
  error instanceof pg.DatabaseError && error.code === code;

export const isUniqueViolation = (error: unknown): error is pg.DatabaseError =>
  hasCode(error, '23505');

export const isDeadlock = (error: unknown): boolean => hasCode(error, '40P01');
