import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './tests/browser/support/phone';

export default defineConfig({
  testDir: 'tests/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 30_000 },
});
