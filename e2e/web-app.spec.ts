import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestDemo } from '#dev/testing/demo.ts';
import { scratchFolder } from '#dev/testing/scratch.ts';
import { startWorld } from '#dev/testing/world.ts';
import { webRoot } from './harness/browser.ts';
import { button, heading, shown } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

const WITH_WORKER = { serviceWorkers: 'allow' };

const rewrite = async (file, ...change) =>
  writeFile(file, (await readFile(file, 'utf8')).replace(...change));

const installed = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

test('the web app can be installed, and then opens any screen with no network', async ({
  world,
  member,
  open,
}) => {
  const ana = await member('Ana');
  await world.connect(ana, await member('Ben'));
  const page = await open(ana, '/chats', WITH_WORKER);
  await expect(shown(page, 'Ben')).toBeVisible();
  await installed(page);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { icons } = JSON.parse((await devTools.send('Page.getAppManifest')).data);
  for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();

  await expect.poll(() => page.evaluate(() => localStorage.cache)).toContain('Ben');
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, /^You’re offline/)).toBeVisible();
  await expect(shown(page, 'Ben')).toBeVisible();
  await page.goto('/settings/location');
  await expect(heading(page, 'Private zones')).toBeVisible();
});

test("the demo's own script is kept too, from the first visit", async ({ browse }) => {
  const demo = await startTestDemo({ webRoot, empty: true });
  try {
    const page = await (await browse(demo.url, null, WITH_WORKER)).newPage();
    await page.goto('/welcome');
    await installed(page);
    const missing = () =>
      page.evaluate(async () => {
        const loaded = performance
          .getEntriesByType('resource')
          .filter(({ name }) => name.includes('/demo/'));
        return (await Promise.all(loaded.map(({ name }) => caches.match(name)))).includes(
          undefined,
        );
      });
    await expect.poll(missing).toBe(false);
    await page.context().setOffline(true);
    await page.reload();
    await expect(page.getByRole('complementary', { name: 'Demo' })).toBeVisible();
  } finally {
    await demo.close();
  }
});

test('an app left open hears of a new release, and reloads into it', async ({ browse }) => {
  await using site = await scratchFolder();
  await cp(webRoot, site.path, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const world = await startWorld({ webRoot: site.path });
  try {
    const page = await (await browse(world.url, null, WITH_WORKER)).newPage();
    await page.goto('/welcome');
    await installed(page);

    await writeFile(join(site.path, 'next.js'), "document.title = 'Next release'");
    await rewrite(join(site.path, 'index.html'), /src="[^"]+"/g, 'src="/next.js"');
    await rewrite(join(site.path, 'sw.js'), '"index.html",revision:"', '$&next');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(page, 'Reload').click();
    await expect(page).toHaveTitle('Next release');
  } finally {
    await world.close();
  }
});

test('a Web Push shows while the app is closed, and goes once its screen is open', async ({
  world,
  member,
  open,
}) => {
  const page = await open(await member('Ana'), '/chats', {
    ...WITH_WORKER,
    permissions: ['notifications'],
  });
  await installed(page);
  const [worker] = page.context().serviceWorkers();
  await page.goto('about:blank');
  const titles = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title }) => title),
    );

  const push = { title: 'Coffee', body: 'Cancelled', badge: 1, path: '/notifications' };
  const devTools = await page.context().newCDPSession(page);
  const known = new Promise((resolve) =>
    devTools.once('ServiceWorker.workerRegistrationUpdated', resolve),
  );
  await devTools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await known).registrations;
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: world.url,
    registrationId,
    data: JSON.stringify(push),
  });
  await expect.poll(titles).toEqual(['Coffee']);
  await page.goto('/notifications');
  await expect.poll(titles).toEqual([]);
});
