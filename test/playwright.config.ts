import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

export default defineConfig({
  testDir: 'browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  // Longer than the app's poll and its longest backoff.
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
