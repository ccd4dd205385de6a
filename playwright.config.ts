import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  workers: 1,
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
