import type { Page } from '@playwright/test';
import { seedCrossings, seedThread } from '#dev/testing/long-lists.ts';
import { seededId, seedMembers, tokenOfSeeded } from '#dev/testing/seeded-members.ts';
import type { World } from '#dev/testing/world.ts';
import { button, tab } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

async function firstOf({ ctx, clock }: World, members: number) {
  await seedMembers(ctx.db, members, clock.now());
  return { id: seededId('member', 1), token: await tokenOfSeeded(ctx.keys, 1) };
}

const pathOf = (key: number) => `/people/${seededId('member', key)}`;
const rowOf = (page: Page, key: number) => page.locator(`a[href="${pathOf(key)}"]`);

async function wheelTo(page: Page, points: number, key: number) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, points);
    await expect(rowOf(page, key)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a change reads only part of a long list again, and the rest before it is shown', async ({
  world,
  open,
}) => {
  const viewer = await firstOf(world, 460);
  await seedCrossings(world, 459);
  const page = await open(viewer, '/crossings');
  await wheelTo(page, 10_000, 460);
  const list = await rowOf(page, 460).evaluateHandle((row) => {
    let box: Element = row;
    while (getComputedStyle(box).overflowY !== 'auto') box = box.parentElement!;
    return box;
  });
  const goTo = (share: number) =>
    list.evaluate((box, to) => box.scrollBy(0, box.scrollHeight * to - box.scrollTop), share);
  const middleRows = page.getByRole('link', { name: /Day (9|1[0-3]),/ });
  await goTo(0.5);
  await expect(middleRows.nth(2)).toBeAttached();
  const blocked = await middleRows.nth(2).getAttribute('href');
  await wheelTo(page, 100_000, 460);

  const reads: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/api/crossings') && reads.push(request.url()),
  );
  for (const path of [blocked, pathOf(460)]) {
    const headers = { Authorization: `Bearer ${viewer.token}` };
    expect((await fetch(`${world.url}/api${path}/block`, { method: 'PUT', headers })).ok).toBe(
      true,
    );
  }
  await expect(rowOf(page, 460)).toBeHidden();
  // Two changes together cost less than one reading of the 16 pages.
  expect(reads.length).toBeLessThan(16);

  const slowServer = Promise.withResolvers<void>();
  await page.route('**/api/crossings*', (route) => slowServer.promise.then(() => route.continue()));
  await goTo(0.5);
  await expect(page.getByRole('progressbar').first()).toBeAttached();
  await expect(middleRows).toHaveCount(0);
  slowServer.resolve();
  await expect(middleRows.nth(2)).toBeAttached();
  await expect(page.locator(`a[href="${blocked}"]`)).toHaveCount(0);
});

test('a long list can be walked or skipped with Tab, and keeps its place', async ({
  world,
  open,
}) => {
  const viewer = await firstOf(world, 80);
  await seedCrossings(world, 79);
  const page = await open(viewer, '/crossings');
  await button(page, 'Skip the list').first().press('Enter');
  await page.keyboard.press('Tab');
  await expect(tab(page, 'Crossings')).toBeFocused();

  const rows = page.locator('a[href^="/people/"]');
  await rows.first().focus();
  const reached = new Set();
  for (let presses = 0; presses < 35; presses++) {
    await expect(rows.last()).not.toBeFocused();
    await page.keyboard.press('Tab');
    reached.add(await rows.and(page.locator(':focus')).getAttribute('href'));
  }
  expect(reached.size).toBe(35);

  await wheelTo(page, 10_000, 80);
  await tab(page, 'Settings').click();
  await tab(page, 'Crossings').click();
  await expect(rowOf(page, 80)).toBeInViewport();
  await rowOf(page, 80).click();
  await expect(rowOf(page, 80)).toBeHidden();
  await page.goBack();
  await expect(rowOf(page, 80)).toBeInViewport();
});

test('what is being read stays in sight as earlier messages come, and still as new ones do', async ({
  world,
  open,
}) => {
  const viewer = await firstOf(world, 2);
  const threadId = await seedThread(world, 170);
  const page = await open(viewer, `/chats/${threadId}`);
  const message = (text: string) => page.getByTestId('message').filter({ hasText: text });
  const slowServer = Promise.withResolvers<void>();
  await page.route(/before=/, (route) => slowServer.promise.then(() => route.continue()));
  await expect(message('No. 170:')).toBeInViewport();
  await expect(async () => {
    await button(page, 'Show earlier messages').scrollIntoViewIfNeeded();
    await expect(message('No. 71:')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  slowServer.resolve();
  await expect(message('No. 65:')).toBeAttached();
  await expect(message('No. 71:')).toBeInViewport();

  const place = await message('No. 73:').boundingBox();
  world.clock.advance(60_000);
  await fetch(`${world.url}/api/threads/${threadId}/messages/${crypto.randomUUID()}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${await tokenOfSeeded(world.ctx.keys, 2)}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ body: 'The newest' }),
  });
  await expect(page.getByText(/: The newest/)).toBeAttached();
  expect(await message('No. 73:').boundingBox()).toEqual(place);
});
