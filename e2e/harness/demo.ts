import type { Page } from '@playwright/test';
import { startTestDemo } from '#dev/testing/demo.ts';
import { webRoot } from './browser.ts';
import { button, tab } from './locators.ts';
import { askForCode, continueFromPhoto } from './steps.ts';
import { test as base, expect } from './test.ts';

/** `visitor` is the first tab of a browser that denies location, on a demo with its residents. */
export const test = base.extend<{ demoUrl: string; visitor: Page }>({
  async demoUrl({ worldOptions: { env } }, use) {
    const demo = await startTestDemo({ webRoot, env });
    await use(demo.url);
    await demo.close();
  },
  async visitor({ demoUrl, browse }, use) {
    const page = await (await browse(demoUrl, null)).newPage();
    await page.goto('/');
    await use(page);
  },
});

/** Presses a button of the bar, unfolding it if need be, and waits for its work to end. */
export async function pressInBar(page: Page, name: string) {
  await page.bringToFront();
  const bar = page.getByRole('complementary', { name: 'Demo' });
  const fold = button(bar, /^Demo/);
  const folded = !(await button(bar, name).isVisible());
  if (folded) await fold.click();
  await button(bar, name).click();
  await expect(bar).toHaveAttribute('aria-busy', 'false');
  if (folded) await fold.click();
}

export async function openTabFromBar(page: Page, name = 'New member 30 m away') {
  const opened = page.context().waitForEvent('page');
  await pressInBar(page, name);
  return opened;
}

export async function signInToDemo(page: Page) {
  await askForCode(page, 'robin@example.org');
  await button(page, 'Use this code').click();
}

/** From the photo to the map. */
export async function finishOnboarding(page: Page) {
  await button(page, 'Use a sample picture').click();
  await continueFromPhoto(page);
  await button(page, 'Open the map').click();
  await tab(page, 'Map').waitFor();
}
