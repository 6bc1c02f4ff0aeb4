import { defineConfig } from '@playwright/test';
import { getChromiumOptions, PHONE_CONTEXT_OPTIONS } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
