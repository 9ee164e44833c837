import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/stack/chromium';

process.env.TZ = 'Europe/Lisbon';

export default defineConfig({
  globalSetup: './e2e/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screens/**' },
    { name: 'accessibility', testDir: 'e2e/screens' },
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCALE ?? 1) },
    },
  ],
});
