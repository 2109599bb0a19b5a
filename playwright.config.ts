import { defineConfig } from '@playwright/test';
import { SECOND } from '#core/time.ts';
import { findHeadlessShell } from '#dev/testing/programs.ts';
import { launchOptions } from './e2e/harness/browser.ts';

const shell = await launchOptions(findHeadlessShell);
// A test's page lives for seconds, too short to repay an optimising compiler.
shell.args?.push('--js-flags=--no-turbofan --no-maglev');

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
    launchOptions: shell,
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
