import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './support/browser';

// Workers inherit it, so that runs side by side keep their results apart.
process.env.E2E_RUN ??= String(process.pid);

const chromium = chromiumLaunchOptions();
// Each test starts the app in a new process, whose heap would begin small and be collected many times as it grew.
const ROOMY_HEAP = '--js-flags=--min-semi-space-size=32 --initial-old-space-size=256';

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
    launchOptions: { ...chromium, args: [...(chromium.args ?? []), ROOMY_HEAP] },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
