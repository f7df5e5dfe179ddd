import pg from 'pg';

/** Ends every connection to this one database, as a failover would. Resolves to their number. */
export async function cutConnections(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  const others = `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid()`;
  return (await client.query(others).finally(() => client.end())).rowCount;
}
