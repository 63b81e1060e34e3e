import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './tests/browser/support/phone';

export default defineConfig({
  testDir: 'tests/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // The tests spend much of their time waiting on the slow connection that they are given.
  workers: Math.min(4, availableParallelism()),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 30_000 },
});
