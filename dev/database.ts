import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL?.trim() || 'postgres://postgres:postgres@localhost:5432';

const EXAMPLE = 'like postgres://user:password@localhost:5432';
const REFUSED_LOGIN = `It refused the login. Set DATABASE_URL to one that it accepts, ${EXAMPLE}.`;

/** By PostgreSQL's error code. */
const REMEDIES: Record<string, string> = {
  '28000': REFUSED_LOGIN,
  '28P01': REFUSED_LOGIN,
  '42501': 'This user may not create a database. As a superuser, run: ALTER ROLE <user> CREATEDB',
};

export function databaseUrl(name: string): string {
  if (!/^postgres(ql)?:\/\//.test(SERVER_URL) || !URL.canParse(SERVER_URL)) {
    throw new Error(`DATABASE_URL must be an address ${EXAMPLE}.`);
  }
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

function explain({ code, message }: NodeJS.ErrnoException): Error {
  const address = Object.assign(new URL(SERVER_URL), { password: '' }).href;
  const remedy =
    REMEDIES[code ?? ''] ??
    `${message || code}. Start PostgreSQL, or set DATABASE_URL to its address, ${EXAMPLE}.`;
  return new Error(`Could not use PostgreSQL at ${address}.\n${remedy}`);
}

/** Runs `work` on the database server itself. An error says what was tried and how to mend it. */
export async function onServer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw explain(error as NodeJS.ErrnoException);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (client) => {
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (!found.rowCount) await client.query(`create database ${client.escapeIdentifier(name)}`);
  });
  return databaseUrl(name);
}
