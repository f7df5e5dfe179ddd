import { buildServer } from '@rovedesk/server/buildServer';
import { openDatabase } from '@rovedesk/server/db/database';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import { sql } from 'kysely';
import sharp from 'sharp';
import { createTestServer } from '../support/server';

/** The request as it would go on the wire, so that it can be delivered late or twice. */
export async function toWire(config: InternalAxiosRequestConfig) {
  const headers = config.headers.toJSON(true) as Record<string, string>;
  let payload = config.data;
  if (payload instanceof FormData) {
    const encoded = new Response(payload);
    delete headers['Content-Type'];
    headers['content-type'] = encoded.headers.get('content-type')!;
    payload = Buffer.from(await encoded.arrayBuffer());
  }
  const url = axios.getUri({ url: config.url, params: config.params });
  return { method: config.method as 'get', url, headers, payload };
}

/** The real server on real PostgreSQL, with a second instance that no fault touches, to check by. */
export async function createWorld() {
  const referee = await createTestServer();
  const team = await referee.createHelpdesk();
  const groups = [await team.addGroup('North'), await team.addGroup('South')].map(({ id }) => id);
  const tally: Record<string, number> = {};
  const inFlight = new Set<Promise<unknown>>();
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

  async function start() {
    const url = new URL(referee.databaseUrl);
    url.searchParams.set('application_name', 'simulated');
    const database = openDatabase(url.href, 6);
    return { database, app: await buildServer({ ...referee.services, db: database.db }) };
  }
  let running: Awaited<ReturnType<typeof start>> | undefined = await start();

  function track<Result>(work: Promise<Result>) {
    inFlight.add(work);
    return work.finally(() => inFlight.delete(work));
  }

  async function stop() {
    const stopping = running;
    running = undefined;
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'simulated'`.execute(referee.db);
    await Promise.allSettled(inFlight);
    await stopping?.app.close();
    await stopping?.database.close();
  }

  return {
    referee,
    team,
    groups,
    photo: new Uint8Array(photo),
    faulty: true,
    tally,
    count: (what: string) => void (tally[what] = (tally[what] ?? 0) + 1),
    track,
    settle: () => Promise.allSettled(inFlight),
    async deliver(request: Awaited<ReturnType<typeof toWire>>) {
      if (!running) throw new Error('Connection refused');
      return track(Promise.resolve(running.app.inject(request)));
    },
    /** Cuts its connections in mid-transaction, and starts another with nothing in memory. */
    async restartServer() {
      if (!running) return;
      await stop();
      running = await start();
    },
    async close() {
      await stop();
      await referee.close();
    },
  };
}
export type World = Awaited<ReturnType<typeof createWorld>>;
