import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { systemClock } from '@rovedesk/server/clock';
import type { Db } from '@rovedesk/server/db/database';
import { readSettings } from '@rovedesk/server/settings';
import { startServer } from '@rovedesk/server/startServer';
import { spawnExpo } from '../scripts/expo.mjs';
import { ensureDatabase } from './database';
import { seedDemo } from './demo/seedDemo';
import { openMailbox, signInCodeIn, type ReceivedMail } from './mailbox';

const { PORT = '3000', APP_PORT = '8081' } = process.env;

function printMail(mail: ReceivedMail): void {
  const code = signInCodeIn(mail);
  const to = mail.recipients.join(', ');
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${mail.subject}`);
}

async function printWelcome(db: Db): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select(['email', 'role'])
    .where('active', '=', true)
    .orderBy('role')
    .execute();
  const logins = users.map(({ email, role }) => `  ${role.padEnd(8)} ${email}`).join('\n');
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  console.log(`
Rovedesk is running. Ctrl-C stops it.

  Browser  http://localhost:${APP_PORT}/app/
  Phone    on this network, open exp://${lan?.address ?? '<this machine>'}:${APP_PORT} in Expo Go
  API      http://localhost:${PORT}/openapi.json

${logins ? `Test logins:\n${logins}` : 'There is no helpdesk yet. Sign in with any address to set one up.'}

Sign-in codes and other mail appear below.
`);
}

async function run(): Promise<void> {
  const { empty } = parseArgs({ options: { empty: { type: 'boolean' } } }).values;
  const DATABASE_URL = await ensureDatabase(empty ? 'rovedesk_dev_empty' : 'rovedesk_dev');
  const mailbox = await openMailbox();
  const settings = readSettings({
    DATABASE_URL,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Rovedesk <desk@northfield.example>',
    PUBLIC_URL: `http://localhost:${APP_PORT}`,
    // A phone on the same network must reach it.
    HOST: '0.0.0.0',
    PORT,
    LOG_LEVEL: 'warn',
  });
  if (!empty) await seedDemo(DATABASE_URL);
  const server = await startServer(settings, systemClock);
  mailbox.subscribe(printMail);

  const expo = spawnExpo(['start', '--port', APP_PORT], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  const exited = once(expo, 'exit');
  const isRunning = (): boolean => expo.exitCode === null && !expo.killed;
  while (isRunning() && !(await fetch(`${settings.PUBLIC_URL}/status`).catch(() => false))) {
    await setTimeout(250);
  }
  if (isRunning()) await printWelcome(server.db);
  [process.exitCode] = await exited;
  await Promise.all([server.close(), mailbox.close()]);
}

await run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
