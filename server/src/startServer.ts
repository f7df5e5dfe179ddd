import { buildServer } from './buildServer';
import type { Clock } from './clock';
import { openDatabase, type Db } from './db/database';
import { migrate } from './db/migrate';
import { startJobs } from './jobs/runner';
import { createSmtpMailer } from './mail/mailer';
import { createPushSender } from './push/pushSender';
import type { Settings } from './settings';
import { loggerAt } from './web/logging';
import { collectOpenApi, serveOpenApi } from './web/openApi';
import { protect } from './web/protection';
import { serveWebApp } from './web/webApp';

/** How long requests under way get to finish at a stop. A phone sends a cut one again. */
const GRACE_MS = 8_000;

interface RunningServer {
  db: Db;
  close: () => Promise<void>;
}

/** The whole server: migrations, the API, the web app and the jobs. */
export async function startServer(settings: Settings, clock: Clock): Promise<RunningServer> {
  const { DATABASE_URL: databaseUrl, PUBLIC_URL: publicUrl } = settings;
  const database = openDatabase(databaseUrl);
  await migrate(database);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);

  const app = await buildServer({
    db: database.db,
    mailer,
    pushSender: createPushSender(database),
    clock,
    fastify: { logger: loggerAt(settings.LOG_LEVEL), trustProxy: settings.TRUST_PROXY },
    async extend(bare) {
      await protect(bare, publicUrl);
      await collectOpenApi(bare, publicUrl);
    },
  });
  serveOpenApi(app);
  await serveWebApp(app, settings.WEB_ROOT);
  await app.listen({ host: settings.HOST, port: settings.PORT });
  const jobs = startJobs({ databaseUrl, mailer, clock, publicUrl, log: app.log });

  async function stop(): Promise<void> {
    const patience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await Promise.all([app.close(), jobs.stop()]);
    clearTimeout(patience);
    await database.close();
  }
  let stopping: Promise<void> | undefined;
  return { db: database.db, close: () => (stopping ??= stop()) };
}
