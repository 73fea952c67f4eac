import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './support/browser';

// Workers inherit it, so that runs side by side keep their results apart.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
  testDir: process.env.E2E_TEST_DIR ?? 'tests',
  outputDir: `.cache/results/${process.env.E2E_RUN}`,
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: process.env.E2E_APP_URL ? 1 : '100%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
