// Draws the README's strip of screens from the demo, in the town of the map extract that is given.
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { startTestDemo } from '#dev/testing/demo.ts';
import { currentWebApp } from '#server/cli/web-app.ts';
import { importPlaces } from '#server/features/places/import/index.ts';
import { watchDrawing } from '../e2e/gallery/drawn.ts';
import { contextOptions, launchOptions } from '../e2e/harness/browser.ts';
import { finishOnboarding, pressInBar, signInToDemo } from '../e2e/harness/demo.ts';
import { link } from '../e2e/harness/locators.ts';
import { giveName, goToTab } from '../e2e/harness/steps.ts';

const GAP = 16;
const GROUND = '#e6dccd';

const STEPS: ((page: Page) => Promise<void>)[] = [
  (page) => goToTab(page, 'Map'),
  (page) => goToTab(page, 'Crossings'),
  (page) =>
    link(page, /\(sim\).*3 crossings/)
      .first()
      .click(),
  (page) => goToTab(page, 'Moments'),
  (page) =>
    link(page, /spots left/)
      .nth(1)
      .click(),
];

const [extract] = process.argv.slice(2);
if (!extract) throw new Error('Name an .osm.pbf file.');

await using closing = new AsyncDisposableStack();
const demo = await startTestDemo({ webRoot: await currentWebApp() });
closing.defer(demo.close);
await importPlaces(demo.ctx.db, extract);

const browser = closing.use(await chromium.launch(await launchOptions()));
const page = await browser.newPage(contextOptions(demo.url, null, { deviceScaleFactor: 1.5 }));
const { drawn, ignore } = await watchDrawing(page);
page.on('request', (request) => request.url().includes('/api/dev/') && ignore(request));
await page.goto('/');
await signInToDemo(page);
await giveName(page, 'Robin');
await finishOnboarding(page);
await pressInBar(page, '+3 h');
await pressInBar(page, '+3 h');
await page.locator('#demo-bar').evaluate((bar) => bar.remove());

const pictures: Buffer[] = [];
for (const step of STEPS) {
  await step(page);
  await page.mouse.move(0, 0);
  await drawn();
  pictures.push(await page.screenshot());
}
await sharp(pictures, { join: { across: STEPS.length, shim: GAP, background: GROUND } })
  .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background: GROUND })
  .png({ palette: true })
  .toFile('docs/screens.png');
console.log('Wrote docs/screens.png');
