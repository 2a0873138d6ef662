import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/setup/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  // Files share a worker's server, so one worker gives every run the same data in the same order.
  workers: 1,
  retries: 0,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
