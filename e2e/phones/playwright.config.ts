import { defineConfig } from '@playwright/test';

import type { Platform } from './device/Device';

// West of UTC, where a day that is read in the wrong zone becomes the day before.
process.env.TZ = 'America/Chicago';

// Playwright is only the runner here. No browser is started.
export default defineConfig<{ platform: Platform }>({
  testMatch: '*.phone.ts',
  outputDir: '../../test-results/phones',
  workers: 2,
  forbidOnly: !!process.env.CI,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: (['ios', 'android'] as const).map((platform) => ({
    name: platform,
    workers: 1,
    use: { platform },
  })),
});
