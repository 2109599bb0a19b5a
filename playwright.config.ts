import { defineConfig } from '@playwright/test';
import { SECOND } from '#core/time.ts';
import { launchOptions } from './e2e/harness/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180 * SECOND,
  expect: { timeout: 20 * SECOND },
  use: {
    launchOptions: await launchOptions(),
    actionTimeout: 20 * SECOND,
    screenshot: 'only-on-failure',
  },
});
