import { button, heading, link, sheet, tab } from './harness/locators.ts';
import { expect, test } from './harness/test.ts';

/** `page.goBack` would wait for a navigation. */
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('back, forward and reload keep their meaning, and the side rail works from any screen', async ({
  member,
  open,
}) => {
  const page = await open(await member('Ana'), '/settings', {
    viewport: { width: 1280, height: 800 },
  });
  const isOn = async (title, path) => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page).toHaveURL(path);
  };
  const backClosesSheet = async () => {
    await button(page, 'Sign out').click();
    await expect(sheet(page)).toBeVisible();
    await pressBack(page);
    await expect(sheet(page)).toBeHidden();
    await isOn('Settings', '/settings');
  };
  await test.step('Back closes a sheet on the first screen of a visit', backClosesSheet);
  await tab(page, 'Chats').click();
  await link(page, 'Find a Moment').waitFor();
  await tab(page, 'Settings').click();
  await test.step('and on a later one', backClosesSheet);

  await test.step('two quick presses open one screen', async () => {
    await link(page, 'Blocked people').evaluate((row) => [row.click(), row.click()]);
    await isOn('Blocked people', '/settings/blocked');
    await page.goBack();
    await isOn('Settings', '/settings');
  });

  await page.goBack();
  await isOn('Chats', '/chats');
  await page.goForward();
  await link(page, 'Blocked people').click();
  await tab(page, 'Crossings').click();
  await isOn('Crossings', '/crossings');

  await page.goto('/settings/blocked');
  await button(page, 'Back').click();
  await isOn('Settings', '/settings');
  await page.goto('/settings/blocked');
  await tab(page, 'Chats').click();
  await isOn('Chats', '/chats');
});

test('pulling a list down reads it again', async ({ member, open }) => {
  const page = await open(await member('Ana'), '/settings', { hasTouch: true });
  await page.route('**/api/blocks', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', message: '' } }),
  );
  await link(page, 'Blocked people').click();
  await expect(heading(page, 'This didn’t load')).toBeVisible();
  await page.unrouteAll();

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 30, y: 120 });
  for (const y of [180, 240, 300]) await touch('touchMove', { x: 30, y });
  await touch('touchEnd');
  await expect(heading(page, 'You have blocked nobody')).toBeVisible();
});
