import { existsSync } from 'node:fs';
import { systemClock } from './clock';
import { readSettings } from './settings';
import { startServer } from './startServer';

try {
  if (existsSync('.env')) process.loadEnvFile();
  const server = await startServer(readSettings(process.env), systemClock);
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void server.close());
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Rovedesk could not start.\n${message || code}`);
  process.exit(1);
}
