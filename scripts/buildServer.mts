import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../server/package.json';
import { ROOT } from './expo.mjs';

await build({
  entryPoints: [join(ROOT, 'server/src/main.ts')],
  outdir: join(ROOT, 'server/dist'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // core has no build of its own, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@rovedesk/core'),
});
