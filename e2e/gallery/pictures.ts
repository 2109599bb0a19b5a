import { rm } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export const FOLDER = 'screenshots';

/** A list that goes on loading has no end to reach. */
const TALLEST = 6000;

/** What the window shows, and for a screen that scrolls, all of it. */
export const filesOf = (state: string, look: string) => ({
  window: `${FOLDER}/${state}.${look}.png`,
  whole: `${FOLDER}/${state}.${look}.whole.png`,
});

/** Runs in the page. The app scrolls inside the window, so Playwright's `fullPage` sees no more. */
function heightOutOfSight() {
  const scrollers = [...document.querySelectorAll('body :not(textarea)')].filter(
    (box) =>
      box.scrollHeight > box.clientHeight && /auto|scroll/.test(getComputedStyle(box).overflowY),
  );
  return Math.max(
    ...[document.documentElement, ...scrollers].map((box) => box.scrollHeight - box.clientHeight),
  );
}

/** Makes the window as tall as a screen that scrolls. Any other screen needs no second picture. */
export async function photographWhole(page: Page, drawn: () => Promise<void>, path: string) {
  const { width, height: given } = page.viewportSize()!;
  let height = given;
  // A sheet takes only a share of each new point, and a list draws more rows as it gets room.
  for (let more; height < TALLEST && (more = await page.evaluate(heightOutOfSight)) > 16;) {
    height = Math.min(TALLEST, height + more);
    await page.setViewportSize({ width, height });
    await drawn();
  }
  await (height > given ? page.screenshot({ path }) : rm(path, { force: true }));
}
