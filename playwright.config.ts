import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/serve.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is reported as flaky.
  retries: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
