import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/chromium';

const UNWANTED_FEATURES = [
  // These would start renderers that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, which keeps a new page from dropping its first taps…
  'PaintHolding',
  // …and Chromium from using the network by itself.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const { executablePath, args } = chromiumOptions();

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/serve.ts',
  fullyParallel: true,
  // A test spends part of its time waiting for frames, which another can use.
  workers: '150%',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    locale: 'en-US',
    // A tap waits for its target to stand still. Tests of motion itself turn it back on.
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        ...args,
        `--disable-features=${UNWANTED_FEATURES.join()}`,
        // Each test's page then finds the app already compiled.
        '--process-per-site',
        // A page lives for seconds, so optimising its JavaScript costs more than it saves.
        '--js-flags=--no-maglev --no-turbofan',
      ],
    },
  },
});
