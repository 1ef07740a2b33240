import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions } from './e2e/support/browser-options';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    baseURL: process.env.E2E_BASE_URL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
