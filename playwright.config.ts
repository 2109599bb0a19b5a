import { defineConfig } from '@playwright/test';
import { SECOND } from '#core/time.ts';
import { findHeadlessShell } from '#dev/testing/programs.ts';
import { launchOptions } from './e2e/harness/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180 * SECOND,
  expect: { timeout: 20 * SECOND },
  use: {
    launchOptions: await launchOptions(findHeadlessShell),
    actionTimeout: 20 * SECOND,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'screens', testIgnore: ['web-app.spec.ts', 'gallery.spec.ts'] },
    // The headless shell can neither install an app nor show a notification.
    {
      name: 'web-app',
      testMatch: 'web-app.spec.ts',
      use: { launchOptions: await launchOptions() },
    },
    { name: 'gallery', testMatch: 'gallery.spec.ts', outputDir: 'test-results/gallery' },
  ],
});
