import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/browser/support/chromium';

export default defineConfig({
  testDir: 'e2e/browser',
  globalSetup: './e2e/browser/support/setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A stalled CI machine can exceed the app's own timeouts. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 780 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The offline tests allow it; for the rest it would only fill a cache.
    serviceWorkers: 'block',
  },
});
