import { defineConfig } from '@playwright/test';

import { phone, testLaunchOptions } from './test/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  // Tests of offline life allow the service worker themselves.
  use: { ...phone, launchOptions: testLaunchOptions, serviceWorkers: 'block', actionTimeout: 30_000 },
});
