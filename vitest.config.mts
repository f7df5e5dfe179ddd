import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The simulation runs the app's own store, queue and sync code.
  resolve: { alias: { '@': fileURLToPath(new URL('./mobile', import.meta.url)) } },
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each server suite holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
