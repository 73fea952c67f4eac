import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  outputDir: `../${browserTests.outputDir}`,
  globalSetup: '../support/globalSetup.ts',
  timeout: 360_000,
});
