import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const RETRY_MS = 500;
const CHECK_EVERY_MS = 30_000;
const ANSWER_WITHIN_MS = 10_000;

interface Subscription {
  connectionString: string | undefined;
  channel: string;
  onMessage: (payload: string) => void;
  /** A lost connection is back. What was sent in between is gone. */
  onResumed: () => void;
}

async function connect({ connectionString, channel, onMessage }: Subscription): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: ANSWER_WITHIN_MS,
    query_timeout: ANSWER_WITHIN_MS,
  });
  const hangUp = (): void => void client.end();
  const listen = (): Promise<unknown> => client.query(`listen ${pg.escapeIdentifier(channel)}`);
  client.on('error', hangUp);
  client.on('notification', ({ payload }) => payload && onMessage(payload));
  try {
    await client.connect();
    await listen();
  } catch (error) {
    hangUp();
    throw error;
  }
  // A connection that only listens would never notice that the network has dropped it.
  const check = setInterval(() => listen().catch(hangUp), CHECK_EVERY_MS);
  return client.once('end', () => clearInterval(check));
}

/** PostgreSQL's LISTEN, on a connection that is reopened until the returned function is called. */
export async function listenTo(subscription: Subscription): Promise<() => Promise<void>> {
  let stopped = false;
  let reconnecting: Promise<void> | undefined;
  const onLost = (): void => void (reconnecting = reconnect());
  let client = (await connect(subscription)).once('end', onLost);

  async function reconnect(): Promise<void> {
    while (!stopped) {
      try {
        client = (await connect(subscription)).once('end', onLost);
        return subscription.onResumed();
      } catch {
        await sleep(RETRY_MS);
      }
    }
  }

  return async () => {
    stopped = true;
    await reconnecting;
    await client.end();
  };
}
