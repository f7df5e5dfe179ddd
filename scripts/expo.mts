import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

const require = createRequire(import.meta.url);
const manifest = require.resolve('expo/package.json');
const EXPO_CLI = join(dirname(manifest), require(manifest).bin.expo);

// Without these, Expo's CLI calls Expo's servers and downloads its debugger.
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(args: string[], options: SpawnOptions): ChildProcess {
  const env = { ...process.env, ...SELF_CONTAINED, ...options.env };
  return spawn(process.execPath, [EXPO_CLI, ...args], { stdio: 'inherit', ...options, env });
}

export async function runExpo(args: string[], options: SpawnOptions = {}): Promise<void> {
  const [code] = await once(spawnExpo(args, { cwd: join(ROOT, 'mobile'), ...options }), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
