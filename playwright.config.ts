import { defineConfig } from '@playwright/test';
import { localUrl } from './dev/addresses';
import { chromiumOptions, LANDSCAPE } from './test/support/browser';
import { ports } from './test/support/ports';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  // The emulator starts a process for a function's first call, which takes seconds on a busy machine.
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: localUrl(ports.app),
    viewport: LANDSCAPE,
    locale: 'en-US',
    actionTimeout: 25_000,
    // Otherwise every test would download the whole app for use offline.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
