import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { generateSW } from 'workbox-build';
import { ROOT, runExpo } from './expo.mjs';

// Every argument goes on to `expo export`.
const { values } = parseArgs({ options: { 'output-dir': { type: 'string' } }, strict: false });
const output = resolve(ROOT, 'mobile', String(values['output-dir'] ?? 'dist'));

await runExpo(['export', '--platform', 'web', ...process.argv.slice(2)]);

// The service worker keeps the whole build, so that the app starts with no network.
const { warnings } = await generateSW({
  swDest: join(output, 'worker.js'),
  globDirectory: output,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json', '**/*.map'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  navigateFallback: 'index.html',
  // Its scope is the whole origin, since people open the bare address too.
  navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
