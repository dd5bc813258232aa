import { defineConfig } from '@playwright/test';
import { screenshotVariants } from './harness/screenshot-variants';
import testConfiguration from './playwright.config';

export default defineConfig(testConfiguration, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  globalTeardown: './harness/write-gallery.ts',
  use: { deviceScaleFactor: 2 },
  projects: screenshotVariants,
});
