import { loadEnvironmentFile } from '@combat/server/process';
import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/chromium';

loadEnvironmentFile();

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/support/playwright-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The report lists a test that needed the retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
