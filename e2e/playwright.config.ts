import { findChromium } from '@inbox/scripts/find-chromium';
import { defineConfig } from '@playwright/test';
import { chromiumArguments } from './harness/chromium-arguments';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './harness/global-setup.ts',
  // Each worker starts its own server, database and browser, and one of each already occupies two cores.
  workers: '50%',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: chromiumArguments },
  },
});
